import { randomUUID } from 'node:crypto';

import { EmulatorBackend } from '../../../dev/emulatorBackend.mjs';
import { fetchSignInEmails } from '../../../dev/emulatorSettings.mjs';
import { readRecordedPushes } from '../../../dev/functions/recordingPushGateway.mjs';
import { getLocalDate } from '../../../dev/seed/localDate.mjs';
import { TEST_PASSWORD } from '../../../dev/testLogins.mjs';
import { createReader } from '../../../functions/core/documents.js';
import { paths } from '../../../functions/core/paths.js';
import { getFriendshipId } from '../../../functions/domain/ids.js';
import { buildClub, buildPushSettings, buildRun } from '../../support/builders.js';

/** Sets up and reads server state for a test, without the UI. */
export class TestBackend extends EmulatorBackend {
  /** Creates a login and a profile. Resolves to `{ userId, email, password, displayName }`. */
  async createUser(displayName, profileFields) {
    const userId = randomUUID();
    const email = `${userId}@example.com`;
    await this.createLogin(userId, email);
    await this.createProfile(userId, { displayName, ...profileFields });
    return { userId, email, password: TEST_PASSWORD, displayName };
  }

  /** Posts an open run for tomorrow at 19:00, unless `overrides` differ. Resolves to its id. */
  async createRun(hostId, overrides) {
    const input = buildRun({ localDate: getLocalDate(1), ...overrides });
    return (await this.call(hostId, 'createRun', input)).runId;
  }

  /** Resolves to the club's id. */
  async createClub(adminId, overrides) {
    return (await this.call(adminId, 'createClub', buildClub(overrides))).clubId;
  }

  /** Resolves to the id of the two users' direct conversation. */
  async createFriendship(requesterId, addresseeId) {
    await this.call(requesterId, 'sendFriendRequest', { userId: addresseeId });
    await this.call(addresseeId, 'respondToFriendRequest', {
      userId: requesterId,
      isAccepted: true,
    });
    return getFriendshipId(requesterId, addresseeId);
  }

  async enablePushes(userId, overrides) {
    await this.db.doc(paths.pushSettings(userId)).set(buildPushSettings(userId, overrides));
  }

  /** Resolves to `[{ category, title, body, path }]`, oldest first. */
  readPushes(userId) {
    return readRecordedPushes(this.db, userId);
  }

  /** Resolves to the documents of a collection, each as `{ id, ...fields }`. */
  listDocuments(path, filters = []) {
    return createReader(this.db).query({ path, filters, orderBy: [] });
  }

  /** Resolves to the latest sign-in link sent to `email`, or to undefined. */
  async readSignInLink(email) {
    const signInEmails = await fetchSignInEmails(this.emulators);
    return signInEmails.find((signInEmail) => signInEmail.email === email)?.oobLink;
  }
}
