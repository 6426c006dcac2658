// The emulator discards its coverage whenever rules are loaded, so all suites share this one test
// file and one environment. Run a single suite with `-t '<suite name>'`.
import { describeChat } from './suites/chat';
import { describeClubs } from './suites/clubs';
import { describeDeletedUsers } from './suites/deletedUsers';
import { describeDocumentOwnership } from './suites/documentOwnership';
import { describeFriends } from './suites/friends';
import { describeProfiles } from './suites/profiles';
import { describeQueryShapes } from './suites/queryShapes';
import { describeRunAccess } from './suites/runAccess';
import { describeRunVisibility } from './suites/runVisibility';
import { describeSettings } from './suites/settings';
import { fetchUnevaluatedExpressions } from './support/coverage';
import {
  RULES_PROJECT_ID,
  startRulesEnvironment,
  stopRulesEnvironment,
} from './support/environment';

beforeAll(() => startRulesEnvironment(RULES_PROJECT_ID));
afterAll(stopRulesEnvironment);

describe('profiles', describeProfiles);
describe('settings', describeSettings);
describe('run visibility', describeRunVisibility);
describe('run access', describeRunAccess);
describe('friends', describeFriends);
describe('clubs', describeClubs);
describe('chat', describeChat);
describe('query shapes', describeQueryShapes);
describe('document ownership', describeDocumentOwnership);
describe('deleted users', describeDeletedUsers);

describe('coverage', () => {
  test('the suites above evaluate every expression in firestore.rules', async () => {
    expect(await fetchUnevaluatedExpressions(RULES_PROJECT_ID)).toEqual([]);
  });
});
