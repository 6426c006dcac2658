// Builds documents as the server stores them, and adds them to a FakeDatabase.
import { isMeetingPointHidden } from 'kiezrun-functions/domain/participation';

import { buildProfile, buildRunFields, MEETING_POINT, TEST_START_TIME } from '../support/builders';

export const NOW = Date.parse(TEST_START_TIME);
export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;

export const RUN_ID = 'run-1';
export const RUN_TITLE = buildRunFields().title;
export const CLUB_ID = '11111111-1111-4111-8111-111111111111';
export const APPROXIMATE_POINT = { approxLat: 52.5385, approxLng: 13.4125 };

/** A run as the app reads it: hosted by Mara, tomorrow at 19:00. `localDate` must be in winter. */
export function buildStoredRun(overrides = {}) {
  const { meetLat, meetLng, meetAddress, ...fields } = buildRunFields(overrides);
  const isHidden = isMeetingPointHidden(fields.visibility);
  return {
    id: RUN_ID,
    hostId: 'mara',
    clubId: null,
    seriesId: null,
    startsAt: Date.parse(`${fields.localDate}T${fields.localTime}+01:00`),
    timezone: 'Europe/Berlin',
    cityId: 'berlin',
    areaName: 'Prenzlauer Berg',
    ...APPROXIMATE_POINT,
    publicMeetingPoint: isHidden ? null : { meetLat, meetLng, meetAddress },
    capacity: null,
    paceGroups: null,
    goingCount: 1,
    waitlistCount: 0,
    status: 'scheduled',
    ...fields,
  };
}

export function addProfile(db, userId, overrides) {
  db.set(`profiles/${userId}`, buildProfile(overrides));
}

export function setParticipation(db, { runId = RUN_ID, userId = 'lena', ...overrides }) {
  const { hostId, startsAt } = db.get(`runs/${runId}`);
  const role = userId === hostId ? 'host' : 'attendee';
  const defaults = { role, startsAt, paceSec: 345, waitlistPosition: null, updatedAt: new Date() };
  db.set(`participations/${runId}_${userId}`, { runId, userId, ...defaults, ...overrides });
}

function addConversation(db, conversationId, fields) {
  const defaults = { runId: null, latestMessage: null, pinnedMessageId: null, isReadOnly: false };
  db.set(`conversations/${conversationId}`, { ...defaults, ...fields });
}

/** `viewerState` is the state of Lena's participation, if she has one as an attendee. */
export function addRun(db, { viewerState, ...overrides } = {}) {
  const { id: runId, ...run } = buildStoredRun(overrides);
  db.set(`runs/${runId}`, { ...run, startsAt: new Date(run.startsAt) });
  db.set(`runs/${runId}/private/meeting`, run.publicMeetingPoint ?? MEETING_POINT);
  setParticipation(db, { runId, userId: run.hostId, state: 'going', requestCount: 0 });
  if (viewerState) setParticipation(db, { runId, state: viewerState });
  const memberIds = viewerState === 'going' ? [run.hostId, 'lena'] : [run.hostId];
  addConversation(db, runId, { kind: 'run', runId, memberIds });
}

/** Adds "Run 1" to "Run <count>" on consecutive minutes from 19:01 tomorrow. */
export function addRuns(db, count, getOverrides = () => ({})) {
  for (let number = 1; number <= count; number += 1) {
    const localTime = `19:${String(number).padStart(2, '0')}`;
    addRun(db, { id: `run-${number}`, title: `Run ${number}`, localTime, ...getOverrides(number) });
  }
}

/** Adds a message that is one second newer than the conversation's previous one. */
export function addMessage(db, { conversationId = RUN_ID, senderId = 'mara', body }) {
  const messagesPath = `conversations/${conversationId}/messages`;
  const number = db.list(messagesPath).length + 1;
  const id = `message-${number}`;
  const sentAt = new Date(NOW - HOUR_MS + number * 1000);
  const message = { senderId, body, kind: senderId ? 'user' : 'system', sentAt };
  db.set(`${messagesPath}/${id}`, { ...message, conversationId, clientId: id });
  db.update(`conversations/${conversationId}`, { latestMessage: { id, ...message } });
}

/** Makes `friendId` Lena's friend. Their conversation's id is `lena_<friendId>`. */
export function addFriend(db, friendId) {
  const friendIds = db.get('friendLists/lena')?.friendIds ?? [];
  db.set('friendLists/lena', { friendIds: [...friendIds, friendId] });
  addConversation(db, `lena_${friendId}`, { kind: 'direct', memberIds: ['lena', friendId] });
}

export function addBlock(db, blockedUserId) {
  db.set(`profiles/lena/blocks/${blockedUserId}`, { blockedUserId, createdAt: new Date() });
}

export function setClubMember(db, { userId = 'lena', role = 'member', state = 'active' }) {
  const member = { clubId: CLUB_ID, userId, role, state, createdAt: new Date() };
  db.set(`clubMembers/${CLUB_ID}_${userId}`, member);
}

export function addClub(db) {
  const location = { city: 'Berlin', cityId: 'berlin', areaName: 'Kreuzberg' };
  db.set(`clubs/${CLUB_ID}`, { name: 'Canal Crew', description: '', memberCount: 1, ...location });
  setClubMember(db, { userId: 'mara', role: 'admin' });
}

export function addNotification(db, id, overrides) {
  db.set(`profiles/lena/notifications/${id}`, {
    category: 'runs',
    title: RUN_TITLE,
    body: 'Start moved from 18:30 to 19:00',
    path: `runs/${RUN_ID}`,
    actorId: 'mara',
    createdAt: new Date(),
    readAt: null,
    ...overrides,
  });
}
