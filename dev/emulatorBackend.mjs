import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { invokeCallable } from '../functions/callables.js';
import { systemClock } from '../functions/core/clock.js';
import { paths } from '../functions/core/paths.js';
import { finishRuns } from '../functions/runs/finishRuns.js';
import { extendSeries } from '../functions/series/extendSeries.js';
import { getAuthEmulatorUrl } from './emulatorSettings.mjs';
import { createRecordingPushGateway } from './functions/recordingPushGateway.mjs';
import { TEST_PASSWORD } from './testLogins.mjs';

async function sendDeleteRequest(url) {
  const response = await fetch(url, { method: 'DELETE' });
  if (!response.ok) throw new Error(`DELETE ${url} failed with status ${response.status}`);
}

/** The production handlers, called in this process on the running emulators. */
export class EmulatorBackend {
  constructor(emulators) {
    const { projectId, host, authPort, firestorePort } = emulators;
    // firebase-admin reads the emulators' addresses only from the environment.
    process.env.FIREBASE_AUTH_EMULATOR_HOST = `${host}:${authPort}`;
    process.env.FIRESTORE_EMULATOR_HOST = `${host}:${firestorePort}`;
    process.env.METADATA_SERVER_DETECTION = 'none';
    this.emulators = emulators;
    this.app = initializeApp({ projectId }, randomUUID());
    this.db = getFirestore(this.app);
    this.auth = getAuth(this.app);
    this.dependencies = {
      db: this.db,
      auth: this.auth,
      clock: systemClock,
      pushGateway: createRecordingPushGateway(this.db),
    };
  }

  /** Calls the callable `name` as `callerId`, with the deployed function's validation. */
  call(callerId, name, input, clock = systemClock) {
    return invokeCallable({ ...this.dependencies, clock }, name, callerId, input);
  }

  async runScheduledJobs() {
    await finishRuns(this.dependencies);
    await extendSeries(this.dependencies);
  }

  async createLogin(userId, email) {
    await this.auth.createUser({ uid: userId, email, password: TEST_PASSWORD });
  }

  /** Writes a profile as the app does. */
  async createProfile(userId, fields) {
    await this.db.doc(paths.profile(userId)).set({
      photoUrl: null,
      homeCity: 'Berlin',
      homeCityId: 'berlin',
      paceMinSecPerKm: null,
      createdAt: new Date(),
      ...fields,
    });
  }

  /** Writes a message as the app does. */
  async sendMessage(senderId, conversationId, body, sentAt = new Date()) {
    const clientId = randomUUID();
    await this.db
      .doc(paths.message(conversationId, clientId))
      .set({ conversationId, senderId, body, kind: 'user', sentAt, clientId });
  }

  /** Deletes every account and document. */
  async clear() {
    const { projectId, host, firestorePort } = this.emulators;
    const documentsPath = `projects/${projectId}/databases/(default)/documents`;
    await sendDeleteRequest(getAuthEmulatorUrl(this.emulators, 'accounts'));
    await sendDeleteRequest(`http://${host}:${firestorePort}/emulator/v1/${documentsPath}`);
  }

  close() {
    return deleteApp(this.app);
  }
}
