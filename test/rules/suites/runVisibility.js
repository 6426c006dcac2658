// The matrix of each visibility against each kind of viewer. A viewer's user id names their role.
import { queryShapes } from '../../../services/queryShapes';
import { buildParticipations, buildRun, PAST_DATE } from '../support/documents';
import { resetDocuments, SIGNED_OUT } from '../support/environment';
import { ALLOWED, DENIED, tryGet, tryQuery } from '../support/requests';

const STATES = ['going', 'invited', 'requested', 'waitlisted', 'declined', 'left', 'removed'];

// Each state is held by one stranger (`left`) and by one of the host's friends (`leftFriend`).
const FRIENDS_WITH_STATE = STATES.map((state) => `${state}Friend`);
const FRIENDS = ['friend', ...FRIENDS_WITH_STATE];
const SIGNED_IN = ['host', 'stranger', ...STATES, ...FRIENDS];
const VIEWERS = [SIGNED_OUT, ...SIGNED_IN];

const HOST_ONLY = ['host'];
const MEMBERS = ['host', 'going', 'goingFriend'];
const MEMBERS_AND_INVITEES = [...MEMBERS, 'invited', 'invitedFriend'];

const AUDIENCES = [
  { visibility: 'open', byGet: SIGNED_IN, byQuery: SIGNED_IN },
  { visibility: 'request', byGet: SIGNED_IN, byQuery: SIGNED_IN },
  {
    visibility: 'friends',
    byGet: [...MEMBERS_AND_INVITEES, ...FRIENDS],
    byQuery: ['host', ...FRIENDS],
  },
  { visibility: 'private', byGet: MEMBERS_AND_INVITEES, byQuery: HOST_ONLY },
];

function buildRunDocuments(visibility) {
  return {
    'runs/run': buildRun({ visibility }),
    'runs/run/private/meeting': { meetLat: 52.5396, meetLng: 13.4094, meetAddress: 'Gate 1' },
    'runSeries/series': { hostId: 'host', template: { visibility, meetAddress: 'Gate 1' } },
    ...buildParticipations('run', {
      host: 'going',
      attendee: 'going',
      applicant: 'requested',
      ...Object.fromEntries(STATES.map((state) => [state, state])),
      ...Object.fromEntries(STATES.map((state) => [`${state}Friend`, state])),
    }),
    'friendLists/host': { friendIds: FRIENDS },
    ...Object.fromEntries(FRIENDS.map((id) => [`friendLists/${id}`, { friendIds: ['host'] }])),
  };
}

/** Sends the request as every viewer, and expects exactly `allowedViewers` to be allowed. */
async function expectAudience(allowedViewers, sendRequest) {
  const decisions = await Promise.all(
    VIEWERS.map(async (viewer) => [viewer, await sendRequest(viewer)]),
  );
  const expectedDecisions = VIEWERS.map((viewer) => [
    viewer,
    allowedViewers.includes(viewer) ? ALLOWED : DENIED,
  ]);
  expect(Object.fromEntries(decisions)).toEqual(Object.fromEntries(expectedDecisions));
}

function expectGetAudience(allowedViewers, path) {
  return expectAudience(allowedViewers, (viewer) => tryGet(viewer, path));
}

function expectQueryAudience(allowedViewers, shape) {
  return expectAudience(allowedViewers, (viewer) => tryQuery(viewer, shape));
}

function getParticipationsShape(state) {
  return queryShapes.runParticipations({ runId: 'run', state, limit: 20 });
}

export function describeRunVisibility() {
  describe.each(AUDIENCES)('$visibility run', ({ visibility, byGet, byQuery }) => {
    const runFilters = [
      ['visibility', '==', visibility],
      ['hostId', '==', 'host'],
      ['startsAt', '>=', PAST_DATE],
    ];

    beforeAll(() => resetDocuments(buildRunDocuments(visibility)));

    test('only its audience gets the run', () => expectGetAudience(byGet, 'runs/run'));

    test('only those who need no participation find the run by query', () =>
      expectQueryAudience(byQuery, { path: 'runs', filters: runFilters }));

    test("only those who need no participation query the series' dates", () =>
      expectQueryAudience(byQuery, {
        path: 'runs',
        filters: [...runFilters, ['seriesId', '==', 'series']],
      }));

    test('only the host and going users get the meeting point', () =>
      expectGetAudience(MEMBERS, 'runs/run/private/meeting'));

    test('nobody queries the meeting point', () =>
      expectQueryAudience([], { path: 'runs/run/private' }));

    test("only the run's audience gets an attendee", () =>
      expectGetAudience(byGet, 'participations/run_attendee'));

    test("only the run's audience queries the attendees", () =>
      expectQueryAudience(byGet, getParticipationsShape('going')));

    test("only the host gets another user's request", () =>
      expectGetAudience(HOST_ONLY, 'participations/run_applicant'));

    test.each(STATES.filter((state) => state !== 'going'))(
      'only the host queries the %s rows',
      (state) => expectQueryAudience(HOST_ONLY, getParticipationsShape(state)),
    );

    test('only the host gets the series', () => expectGetAudience(HOST_ONLY, 'runSeries/series'));

    test('nobody queries the series', () =>
      expectQueryAudience([], { path: 'runSeries', filters: [['hostId', '==', 'host']] }));

    test('every signed-in viewer gets their own participation, stored or not', () =>
      expectAudience(SIGNED_IN, (viewer) => tryGet(viewer, `participations/run_${viewer}`)));
  });
}
