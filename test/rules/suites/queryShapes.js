import { queryShapes } from '../../../services/queryShapes';
import {
  buildShapeVariants,
  FRIEND_IDS,
  PARAMETERS_BY_SHAPE_NAME,
} from '../../support/queryShapeCases';
import { buildClubMember, buildParticipations, buildRun } from '../support/documents';
import { resetDocuments, SIGNED_OUT } from '../support/environment';
import { ALLOWED, DENIED, tryCount, tryQuery } from '../support/requests';

const SHAPE_NAMES = Object.keys(PARAMETERS_BY_SHAPE_NAME);
const PUBLIC_SHAPE_NAMES = ['publicRuns', 'cityClubs'];
const COUNTED_SHAPE_NAMES = ['attendeesInPaceRange', 'messagesAfter', 'messagesOfSendersAfter'];

async function expectDecision({ shapeName, userId, expectedDecision, sendRequest = tryQuery }) {
  const variants = buildShapeVariants(shapeName);
  const decisions = await Promise.all(variants.map((shape) => sendRequest(userId, shape)));
  expect(decisions).toEqual(variants.map(() => expectedDecision));
}

export function describeQueryShapes() {
  beforeAll(() =>
    resetDocuments({
      'friendLists/anna': { friendIds: FRIEND_IDS },
      'runs/run': buildRun({ hostId: 'anna', visibility: 'private' }),
      ...buildParticipations('run', { anna: 'going' }),
      'conversations/run': { memberIds: ['anna'] },
      ...buildClubMember('club', 'anna', { role: 'admin' }),
    }),
  );

  test('every shape has a case in queryShapeCases.js', () => {
    expect([...SHAPE_NAMES].sort()).toEqual(Object.keys(queryShapes).sort());
  });

  test.each(SHAPE_NAMES)('%s is allowed for the user it is built for', (shapeName) =>
    expectDecision({ shapeName, userId: 'anna', expectedDecision: ALLOWED }),
  );

  test.each(SHAPE_NAMES)('%s is denied when signed out', (shapeName) =>
    expectDecision({ shapeName, userId: SIGNED_OUT, expectedDecision: DENIED }),
  );

  test.each(SHAPE_NAMES.filter((shapeName) => !PUBLIC_SHAPE_NAMES.includes(shapeName)))(
    '%s is denied for a stranger',
    (shapeName) => expectDecision({ shapeName, userId: 'stranger', expectedDecision: DENIED }),
  );

  describe.each(COUNTED_SHAPE_NAMES)('%s as a count', (shapeName) => {
    test.each([
      ['anna', ALLOWED],
      ['stranger', DENIED],
    ])('by %s is %s', (userId, expectedDecision) =>
      expectDecision({ shapeName, userId, expectedDecision, sendRequest: tryCount }),
    );
  });
}
