import { Timestamp } from 'firebase-admin/firestore';

import { paths } from '../core/paths.js';
import { consumeRateLimit } from '../core/rateLimits.js';
import { createRefusal } from '../core/refusal.js';
import { assertOtherUser, getActiveProfile, requireCallerProfile } from '../core/users.js';
import { isRunVisible } from '../runs/runChecks.js';

// Each reader returns `{ authorId, content }`, or null if the target is missing or the caller
// cannot see it.

async function readUser(transaction, callerId, { targetId }) {
  assertOtherUser(callerId, targetId);
  const profile = await getActiveProfile(transaction, targetId);
  if (!profile) return null;
  const { displayName, homeCity, photoUrl = null } = profile;
  return { authorId: targetId, content: { displayName, homeCity, photoUrl } };
}

/** Copies from the public document alone, so a report never holds a hidden meeting point. */
async function readRun(transaction, callerId, { targetId }) {
  const run = await transaction.get(paths.run(targetId));
  if (!run || !(await isRunVisible(transaction, run, callerId))) return null;
  const { title, vibe, areaName, localDate, localTime } = run;
  const meetAddress = run.publicMeetingPoint?.meetAddress ?? null;
  return {
    authorId: run.hostId,
    content: { title, vibe, areaName, meetAddress, localDate, localTime },
  };
}

async function readClub(transaction, _callerId, { targetId }) {
  const club = await transaction.get(paths.club(targetId));
  if (!club) return null;
  const { name, description, city, areaName } = club;
  return { authorId: club.createdBy, content: { name, description, city, areaName } };
}

async function readMessage(transaction, callerId, { targetId, conversationId }) {
  const [conversation, message] = await transaction.getAll([
    paths.conversation(conversationId),
    paths.message(conversationId, targetId),
  ]);
  if (!message || !conversation?.memberIds.includes(callerId)) return null;
  return { authorId: message.senderId, content: { body: message.body, sentAt: message.sentAt } };
}

const TARGET_READERS = { user: readUser, run: readRun, club: readClub, message: readMessage };

export const REPORT_TARGET_TYPES = Object.keys(TARGET_READERS);

export async function createReport(transaction, callerId, input) {
  const { reportId, targetType, targetId, conversationId, reason, details } = input;
  const existingReport = await transaction.get(paths.report(reportId));
  if (existingReport?.reporterId === callerId) return;
  if (existingReport) throw createRefusal('id_conflict', `reportId ${reportId} is already in use.`);

  await requireCallerProfile(transaction, callerId);
  const target = await TARGET_READERS[targetType](transaction, callerId, input);
  if (!target) {
    throw createRefusal(
      'target_not_found',
      `The ${targetType} ${targetId} does not exist or is not visible.`,
    );
  }
  await consumeRateLimit(transaction, callerId, 'reports');
  transaction.set(paths.report(reportId), {
    status: 'open',
    reporterId: callerId,
    targetType,
    targetId,
    conversationId,
    reason,
    details,
    ...target,
    createdAt: Timestamp.fromMillis(transaction.now),
  });
}
