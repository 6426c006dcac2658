/** The cache keys that more than one module uses. */
export const cacheKeys = {
  upcomingParticipations: 'upcomingParticipations',
  run: (runId) => `runs/${runId}`,
  meetingPoint: (runId) => `meetingPoints/${runId}`,
  conversation: (conversationId) => `conversations/${conversationId}`,
  messages: (conversationId) => `messages/${conversationId}`,
  announcement: (conversationId) => `announcements/${conversationId}`,
};
