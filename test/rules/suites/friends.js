import { resetDocuments, SIGNED_OUT } from '../support/environment';
import { ALLOWED, DENIED, tryGet, tryQuery } from '../support/requests';

export function describeFriends() {
  beforeAll(() =>
    resetDocuments({
      'friendships/anna_ben': { requesterId: 'anna', addresseeId: 'ben', state: 'pending' },
    }),
  );

  test.each([
    ['anna', ALLOWED],
    ['ben', ALLOWED],
    ['stranger', DENIED],
    [SIGNED_OUT, DENIED],
  ])('getting a friendship as %s is %s', async (userId, expectedDecision) => {
    expect(await tryGet(userId, 'friendships/anna_ben')).toBe(expectedDecision);
  });

  test.each([
    ['anna', ALLOWED],
    ['cem', ALLOWED],
    ['stranger', DENIED],
    [SIGNED_OUT, DENIED],
  ])('getting a missing friendship as %s is %s', async (userId, expectedDecision) => {
    expect(await tryGet(userId, 'friendships/anna_cem')).toBe(expectedDecision);
  });

  test('nobody lists all friendships', async () => {
    expect(await tryQuery('anna', { path: 'friendships' })).toBe(DENIED);
  });

  test('the owner gets a friend list that does not exist', async () => {
    expect(await tryGet('anna', 'friendLists/anna')).toBe(ALLOWED);
  });
}
