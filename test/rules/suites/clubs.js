import { queryShapes } from '../../../services/queryShapes';
import { buildClubMember, buildRun } from '../support/documents';
import { resetDocuments, SIGNED_OUT } from '../support/environment';
import { ALLOWED, DENIED, tryGet, tryQuery, trySet, tryUpdate } from '../support/requests';

const READERS = [
  { userId: 'admin', activeRows: ALLOWED, requests: ALLOWED },
  { userId: 'member', activeRows: ALLOWED, requests: DENIED },
  { userId: 'applicant', activeRows: DENIED, requests: DENIED },
  { userId: 'declined', activeRows: DENIED, requests: DENIED },
  { userId: 'otherAdmin', activeRows: DENIED, requests: DENIED },
  { userId: 'stranger', activeRows: DENIED, requests: DENIED },
  { userId: SIGNED_OUT, activeRows: DENIED, requests: DENIED },
];

function getMembersShape(state) {
  return queryShapes.clubMembers({ clubId: 'club', state, limit: 20 });
}

export function describeClubs() {
  beforeAll(() =>
    resetDocuments({
      'clubs/club': { name: 'Kiez Runners', cityId: 'berlin', memberCount: 3 },
      ...buildClubMember('club', 'admin', { role: 'admin' }),
      ...buildClubMember('club', 'member'),
      ...buildClubMember('club', 'anna'),
      ...buildClubMember('club', 'applicant', { state: 'requested' }),
      ...buildClubMember('club', 'ben', { state: 'requested' }),
      ...buildClubMember('club', 'declined', { state: 'declined' }),
      ...buildClubMember('otherClub', 'otherAdmin', { role: 'admin' }),
      'runs/memberRun': buildRun({ hostId: 'member', clubId: null }),
      'runs/privateClubRun': buildRun({ clubId: 'club', visibility: 'private' }),
    }),
  );

  test.each([
    ['stranger', ALLOWED],
    [SIGNED_OUT, DENIED],
  ])('getting a club as %s is %s', async (userId, expectedDecision) => {
    expect(await tryGet(userId, 'clubs/club')).toBe(expectedDecision);
  });

  test('listing more than 500 clubs is denied', async () => {
    expect(await tryQuery('stranger', { path: 'clubs', limit: 501 })).toBe(DENIED);
  });

  describe.each(READERS)('as $userId', ({ userId, activeRows, requests }) => {
    test(`getting an active member is ${activeRows}`, async () => {
      expect(await tryGet(userId, 'clubMembers/club_anna')).toBe(activeRows);
    });

    test(`querying the active members is ${activeRows}`, async () => {
      expect(await tryQuery(userId, getMembersShape('active'))).toBe(activeRows);
    });

    test(`getting another user's request is ${requests}`, async () => {
      expect(await tryGet(userId, 'clubMembers/club_ben')).toBe(requests);
    });

    test(`querying the requests is ${requests}`, async () => {
      expect(await tryQuery(userId, getMembersShape('requested'))).toBe(requests);
    });
  });

  test.each(['applicant', 'declined', 'stranger'])('%s gets their own row', async (userId) => {
    expect(await tryGet(userId, `clubMembers/club_${userId}`)).toBe(ALLOWED);
  });

  test("another user's missing row is denied like a request", async () => {
    expect(await tryGet('member', 'clubMembers/club_stranger')).toBe(DENIED);
  });

  test('a member cannot make themselves an admin', async () => {
    expect(await tryUpdate('member', 'clubMembers/club_member', { role: 'admin' })).toBe(DENIED);
  });

  test('an applicant cannot approve their own request', async () => {
    const path = 'clubMembers/club_applicant';
    expect(await tryUpdate('applicant', path, { state: 'active' })).toBe(DENIED);
  });

  test('a stranger cannot add themselves', async () => {
    const [[path, member]] = Object.entries(buildClubMember('club', 'stranger'));
    expect(await trySet('stranger', path, member)).toBe(DENIED);
  });

  test('a member cannot attach their run to the club', async () => {
    expect(await tryUpdate('member', 'runs/memberRun', { clubId: 'club' })).toBe(DENIED);
  });

  test("an admin cannot get another host's private club run", async () => {
    expect(await tryGet('admin', 'runs/privateClubRun')).toBe(DENIED);
  });
}
