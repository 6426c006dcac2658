import {
  getClubMemberId,
  getFriendshipId,
  getParticipationId,
} from '../../../functions/domain/ids.js';

test('a friendship has one id, whoever asks', () => {
  expect([getFriendshipId('ben', 'Zoe'), getFriendshipId('Zoe', 'ben')]).toEqual([
    'Zoe_ben',
    'Zoe_ben',
  ]);
});

test('composite ids end in the user id, as firestore.rules expects', () => {
  expect(getParticipationId('run', 'ben')).toBe('run_ben');
  expect(getClubMemberId('club', 'ben')).toBe('club_ben');
});
