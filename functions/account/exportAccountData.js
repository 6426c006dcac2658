import { Timestamp } from 'firebase-admin/firestore';

import { createReader } from '../core/documents.js';
import { forEachPage } from '../core/paging.js';
import { paths } from '../core/paths.js';
import { MEETING_FIELD_NAMES, pickFields } from '../runs/runFields.js';
import { accountQueryShapes } from './queryShapes.js';

// The export holds every document in memory, so a small page would only add round trips.
const EXPORT_PAGE_SIZE = 2000;

// Another user appears in the export only as an id, in a friendship, a block or the id of a direct
// conversation. These lists omit the fields that hold their names or text.
const SERIES_FIELD_NAMES = ['id', 'template', 'weekday', 'localTime', 'timezone', 'untilDate'];
const NOTIFICATION_FIELD_NAMES = ['category', 'createdAt', 'readAt'];
const REPORT_FIELD_NAMES = ['id', 'targetType', 'reason', 'details', 'createdAt'];
const CLUB_FIELD_NAMES = ['id', 'name', 'description', 'city', 'areaName'];

/** Returns a copy of `value` with every Timestamp as an ISO 8601 string. */
function serializeTimestamps(value) {
  const json = JSON.stringify(value, (_key, child) =>
    child instanceof Timestamp ? child.toDate().toISOString() : child,
  );
  return JSON.parse(json);
}

async function readSignInData(auth, userId) {
  const { email, displayName, photoURL, providerData, metadata } = await auth.getUser(userId);
  return {
    email: email ?? null,
    displayName: displayName ?? null,
    photoUrl: photoURL ?? null,
    providerIds: providerData.map(({ providerId }) => providerId),
    createdAt: new Date(metadata.creationTime).toISOString(),
  };
}

async function readHostedRuns(db, userId) {
  const hostedRuns = [];
  const shape = accountQueryShapes.hostedRuns({ userId, limit: EXPORT_PAGE_SIZE });
  await forEachPage(db, shape, async (runs) => {
    const meetings = await createReader(db).getAll(runs.map(({ id }) => paths.meeting(id)));
    runs.forEach((run, index) => {
      const meeting = meetings[index] && pickFields(meetings[index], MEETING_FIELD_NAMES);
      hostedRuns.push({ ...run, meeting });
    });
  });
  return hostedRuns;
}

/** Returns the caller's own data as a JSON object. */
export async function exportAccountData({ db, auth, clock }, userId) {
  const reader = createReader(db);

  async function readAll(getShape, fieldNames) {
    const documents = [];
    await forEachPage(db, getShape({ userId, limit: EXPORT_PAGE_SIZE }), (page) => {
      documents.push(...page);
    });
    return fieldNames ? documents.map((document) => pickFields(document, fieldNames)) : documents;
  }

  return serializeTimestamps({
    exportedAt: Timestamp.fromMillis(clock.now()),
    userId,
    signIn: await readSignInData(auth, userId),
    profile: await reader.get(paths.profile(userId)),
    pushSettings: await reader.get(paths.pushSettings(userId)),
    rateLimits: await reader.get(paths.rateLimits(userId)),
    hostedRuns: await readHostedRuns(db, userId),
    hostedSeries: await readAll(accountQueryShapes.hostedSeries, SERIES_FIELD_NAMES),
    participations: await readAll(accountQueryShapes.participations),
    friendships: [
      ...(await readAll(accountQueryShapes.requestedFriendships)),
      ...(await readAll(accountQueryShapes.receivedFriendships)),
    ],
    createdClubs: await readAll(accountQueryShapes.createdClubs, CLUB_FIELD_NAMES),
    clubMemberships: await readAll(accountQueryShapes.clubMemberships),
    messages: await readAll(accountQueryShapes.sentMessages),
    conversationStates: await readAll(accountQueryShapes.conversationStates),
    notifications: await readAll(accountQueryShapes.notifications, NOTIFICATION_FIELD_NAMES),
    blocks: await readAll(accountQueryShapes.blocks),
    reports: await readAll(accountQueryShapes.filedReports, REPORT_FIELD_NAMES),
  });
}
