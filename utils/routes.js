const ROUTES_BY_COLLECTION = {
  runs: (runId) => ({ name: 'RunDetail', params: { runId } }),
  clubs: (clubId) => ({ name: 'Club', params: { clubId } }),
  chats: (conversationId) => ({ name: 'Chat', params: { conversationId } }),
};

/** Returns the route for a link's URL or a notification's path, or null if it names no screen. */
export function getRouteForLink(link) {
  const path = link.split(/[?#]/)[0].replace(/\/$/, '');
  if (/(^|\/)friends$/.test(path)) return { name: 'Home', params: { screen: 'Friends' } };
  const match = path.match(/(?:^|\/)(runs|clubs|chats)\/([A-Za-z0-9][\w-]{0,299})$/);
  return match && ROUTES_BY_COLLECTION[match[1]](match[2]);
}
