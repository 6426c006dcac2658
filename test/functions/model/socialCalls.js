// The callables for friends, clubs, safety and accounts, in the format of runCalls.js.
import { buildClub } from '../../support/builders.js';
import { listCollection } from '../../support/invariants/database.js';

const MAX_CLUBS = 2;

function defineUserCall(weight, pickInput = () => ({})) {
  return { weight, pickCall: (choices) => [choices.pickUserId(), pickInput(choices)] };
}

function pickOtherUser(choices) {
  return { userId: choices.pickUserId() };
}

function defineFriendshipCall(weight, state, pickInput = () => ({})) {
  const pickCall = (choices) => {
    const friendship = choices.pickFriendship(state);
    if (!friendship) return undefined;
    const input = { userId: friendship.requesterId, ...pickInput(choices) };
    return [choices.pickCallerId(friendship.addresseeId), input];
  };
  return { weight, pickCall };
}

/** `pickInput` takes the choices and a member row in `state`. The caller is usually an admin. */
function defineAdminCall(weight, state, pickInput) {
  const pickCall = (choices) => {
    const member = choices.pickClubMember((row) => row.state === state);
    if (!member) return undefined;
    const { clubId } = member;
    return [choices.pickClubAdminId(clubId), { ...pickInput(choices, member), clubId }];
  };
  return { weight, pickCall };
}

function pickNewClub(choices) {
  if (choices.clubs.length >= MAX_CLUBS) return undefined;
  return [choices.pickUserId(), buildClub({ clubId: choices.random.pickUuid() })];
}

function pickClubRequest(choices) {
  const club = choices.random.pickItem(choices.clubs);
  return club && [choices.pickUserId(), { clubId: club.id }];
}

function pickClubExit(choices) {
  const member = choices.pickClubMember(() => true);
  return member && [member.userId, { clubId: member.clubId }];
}

function pickUnblock(choices) {
  const blocks = choices.userIds.flatMap((userId) =>
    listCollection(choices.dump, `profiles/${userId}/blocks`).map(({ id }) => [
      userId,
      { userId: id },
    ]),
  );
  return choices.random.pickItem(blocks);
}

function pickReport(choices) {
  const { random } = choices;
  const conversation = choices.pickConversation();
  const target = random.pickItem([
    { targetType: 'user', targetId: choices.pickUserId() },
    { targetType: 'run', targetId: choices.pickRun()?.id },
    { targetType: 'club', targetId: random.pickItem(choices.clubs)?.id },
    {
      targetType: 'message',
      targetId: conversation?.latestMessage?.id,
      conversationId: conversation?.id,
    },
  ]);
  return { reportId: random.pickUuid(), reason: 'spam', ...target };
}

export const SOCIAL_CALLS = {
  searchProfiles: defineUserCall(1, () => ({ searchQuery: 'user' })),
  sendFriendRequest: defineUserCall(6, pickOtherUser),
  respondToFriendRequest: defineFriendshipCall(8, 'pending', ({ random }) => ({
    isAccepted: random.pickBoolean(80),
  })),
  removeFriend: defineFriendshipCall(2, 'accepted'),

  createClub: { weight: 4, pickCall: pickNewClub },
  requestClubMembership: { weight: 5, pickCall: pickClubRequest },
  leaveClub: { weight: 2, pickCall: pickClubExit },
  updateClub: defineAdminCall(1, 'active', () => buildClub({ name: 'Renamed club' })),
  deleteClub: defineAdminCall(1, 'active', () => ({})),
  respondToClubRequest: defineAdminCall(6, 'requested', ({ random }, { userId }) => ({
    userId,
    isApproved: random.pickBoolean(80),
  })),
  setClubRole: defineAdminCall(3, 'active', ({ random }, { userId }) => ({
    userId,
    role: random.pickItem(['admin', 'member']),
  })),
  removeClubMember: defineAdminCall(1, 'active', (_choices, { userId }) => ({ userId })),

  createBlock: defineUserCall(2, pickOtherUser),
  deleteBlock: { weight: 2, pickCall: pickUnblock },
  createReport: defineUserCall(2, pickReport),
  exportAccountData: defineUserCall(1),
  deleteAccount: defineUserCall(1),
};
