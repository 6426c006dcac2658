// For each callable: its relative frequency, and a function from `Choices` to
// `[callerId, input]`. The function returns undefined if the database has no suitable target.
import { ACTIVE_STATES, isRunFull } from '../../../functions/domain/participation.js';
import { buildRun } from '../../support/builders.js';

// Few runs make the users compete for their spots.
const MAX_UPCOMING_RUNS = 6;

function pickChangedFields(choices, hostId) {
  const { random } = choices;
  const pickChange = () =>
    random.pickItem([
      () => ({ visibility: choices.pickVisibility() }),
      () => ({ visibility: choices.pickVisibility() }),
      () => ({ capacity: choices.pickCapacity() }),
      () => ({ localDate: choices.pickLocalDate(0, 14) }),
      () => ({ localTime: random.pickItem(['02:30', '07:00', '19:30']) }),
      () => ({ repeatUntilDate: choices.pickLocalDate(7, 25) }),
      () => ({ clubId: choices.pickAdministeredClubId(hostId) ?? null }),
      () => choices.pickMeetingPoint(),
    ])();
  return { ...pickChange(), ...pickChange() };
}

function pickNewRun(choices) {
  const { random } = choices;
  const upcomingRuns = choices.runs.filter(({ status }) => status === 'scheduled');
  if (upcomingRuns.length >= MAX_UPCOMING_RUNS) return undefined;

  const hostId = choices.pickUserId();
  // A start near the eight-week horizon leaves occurrences for extendSeries to create.
  const dayCount = random.pickBoolean(80) ? random.pickInteger(1, 10) : 50;
  const runId = random.pickUuid();
  const input = buildRun({
    runId,
    title: `Run ${runId}`,
    localDate: choices.pickLocalDate(dayCount, dayCount),
    ...choices.pickMeetingPoint(),
    visibility: choices.pickVisibility(),
    capacity: choices.pickCapacity(),
    clubId: random.pickBoolean(30) ? choices.pickAdministeredClubId(hostId) : null,
    repeatUntilDate: random.pickBoolean(25) ? choices.pickLocalDate(dayCount, dayCount + 21) : null,
  });
  return [hostId, input];
}

function defineHostCall(weight, pickInput, isPlausibleRun) {
  const pickCall = (choices) => {
    const run = choices.pickRun(isPlausibleRun);
    return run && [choices.pickCallerId(run.hostId), { runId: run.id, ...pickInput(choices, run) }];
  };
  return { weight, pickCall };
}

function defineJoinCall(weight, isPlausibleRun) {
  const pickCall = (choices) => {
    const run = choices.pickRun(isPlausibleRun);
    return run && [choices.pickUserId((userId) => userId !== run.hostId), { runId: run.id }];
  };
  return { weight, pickCall };
}

function defineAttendeeCall(weight, states, pickInput = () => ({})) {
  const pickCall = (choices) => {
    const row = choices.pickParticipation(states);
    return row && [choices.pickCallerId(row.userId), { runId: row.runId, ...pickInput(choices) }];
  };
  return { weight, pickCall };
}

function defineHostDecision(weight, states, pickInput = () => ({})) {
  const pickCall = (choices) => {
    const row = choices.pickParticipation(states);
    if (!row) return undefined;
    const input = { runId: row.runId, userId: row.userId, ...pickInput(choices) };
    return [choices.pickCallerId(row.hostId), input];
  };
  return { weight, pickCall };
}

export const RUN_CALLS = {
  createRun: { weight: 12, pickCall: pickNewRun },
  updateRun: defineHostCall(12, (choices, run) => ({
    seriesScope: choices.pickSeriesScope(),
    changedFields: pickChangedFields(choices, run.hostId),
  })),
  cancelRun: defineHostCall(2, (choices) => ({ seriesScope: choices.pickSeriesScope() })),
  inviteFriends: defineHostCall(7, (choices, run) => ({
    userIds: [choices.pickFriendId(run.hostId), choices.pickFriendId(run.hostId)].filter(Boolean),
  })),
  approveAllJoinRequests: defineHostCall(
    2,
    () => ({}),
    (run) => run.visibility === 'request',
  ),
  postAnnouncement: defineHostCall(2, ({ random }) => ({
    messageId: random.pickUuid(),
    body: 'Bring a light',
  })),
  removeAnnouncement: defineHostCall(1, () => ({})),

  joinRun: defineJoinCall(20, (run) => run.visibility !== 'private'),
  joinWaitlist: defineJoinCall(10, isRunFull),
  leaveRun: defineAttendeeCall(6, ['going', 'requested', 'waitlisted']),
  respondToInvitation: defineAttendeeCall(6, ['invited'], ({ random }) => ({
    isAccepted: random.pickBoolean(75),
  })),
  setParticipationPace: defineAttendeeCall(1, ACTIVE_STATES, () => ({ paceSec: 345 })),
  respondToJoinRequest: defineHostDecision(6, ['requested'], ({ random }) => ({
    isApproved: random.pickBoolean(75),
  })),
  removeAttendee: defineHostDecision(3, ACTIVE_STATES),
};
