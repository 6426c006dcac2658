import { formatRunDate, formatRunStart } from '../runs/runText.js';

// The text of every notification. `actorId` is the user whose name or text it shows, so that
// blocking and account deletion can find it. None reads a run's meeting point.

const MAX_PREVIEW_LENGTH = 140;

function truncateText(text) {
  const characters = [...text];
  if (characters.length <= MAX_PREVIEW_LENGTH) return text;
  return `${characters.slice(0, MAX_PREVIEW_LENGTH - 1).join('')}…`;
}

function buildRunNotification(run, body, actorId = run.hostId) {
  return { category: 'runs', title: run.title, body, path: `runs/${run.id}`, actorId };
}

function buildClubNotification(club, body, actorId) {
  return { category: 'runs', title: club.name, body, path: `clubs/${club.id}`, actorId };
}

function buildFriendNotification(title, body, actorId) {
  return { category: 'friends', title, body, path: 'friends', actorId };
}

export const notifications = {
  joinRequested: (run, requester) =>
    buildRunNotification(
      run,
      `${requester.displayName} asked to join on ${formatRunDate(run)}`,
      requester.id,
    ),

  joinApproved: (run) => buildRunNotification(run, `You're in for ${formatRunStart(run)}`),

  joinDeclined: (run) => buildRunNotification(run, "The host couldn't fit you in this time"),

  promoted: (run) =>
    buildRunNotification(run, `A spot opened up. You're in for ${formatRunStart(run)}`),

  invited: (run, host) =>
    buildRunNotification(run, `${host.displayName} invited you for ${formatRunStart(run)}`),

  runChanged: (run, changeSummary) => buildRunNotification(run, changeSummary),

  runsCancelled: (firstRun, runCount) =>
    buildRunNotification(
      firstRun,
      runCount === 1
        ? `The run on ${formatRunDate(firstRun)} was cancelled`
        : `The runs from ${formatRunDate(firstRun)} on were cancelled`,
    ),

  /** Holds nothing of the host's, so it outlives their account. */
  runsCancelledAnonymously: (firstRun, runCount) => ({
    ...notifications.runsCancelled(firstRun, runCount),
    title: 'Run cancelled',
    actorId: null,
  }),

  announcement: (run, message) => ({
    ...buildRunNotification(run, `Announcement: ${truncateText(message.body)}`),
    path: `chats/${run.id}`,
    eventId: message.id,
  }),

  /** `run` is null in a direct conversation. */
  message: (message, sender, run) => ({
    category: 'messages',
    title: run ? run.title : sender.displayName,
    body: truncateText(run ? `${sender.displayName}: ${message.body}` : message.body),
    path: `chats/${message.conversationId}`,
    actorId: sender.id,
    conversationId: message.conversationId,
    eventId: message.id,
  }),

  friendRequested: (requester) =>
    buildFriendNotification(
      'Friend request',
      `${requester.displayName} wants to be your friend`,
      requester.id,
    ),

  friendAccepted: (addressee) =>
    buildFriendNotification(
      'New friend',
      `${addressee.displayName} accepted your friend request`,
      addressee.id,
    ),

  clubRequested: (club, requester) =>
    buildClubNotification(club, `${requester.displayName} asked to join the club`, requester.id),

  clubApproved: (club, adminId) =>
    buildClubNotification(club, "You're a member now. Welcome to the club", adminId),
};
