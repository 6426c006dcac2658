import { getRouteForLink } from '../../../utils/routes';

test.each([
  'runs/run-1',
  'kiezrun://runs/run-1',
  'exp://192.168.0.2:8081/--/runs/run-1',
  'https://kiezrun.test/runs/run-1',
  'https://kiezrun.test/runs/run-1/',
  'https://kiezrun.test/runs/run-1?utm_source=chat#top',
])('%s opens the run', (link) => {
  expect(getRouteForLink(link)).toEqual({ name: 'RunDetail', params: { runId: 'run-1' } });
});

test.each([
  ['clubs/club-1', { name: 'Club', params: { clubId: 'club-1' } }],
  ['chats/lena_mara', { name: 'Chat', params: { conversationId: 'lena_mara' } }],
  ['friends', { name: 'Home', params: { screen: 'Friends' } }],
])('%s opens its screen', (path, expectedRoute) => {
  expect(getRouteForLink(path)).toEqual(expectedRoute);
});

test.each([
  '',
  'https://kiezrun.test/',
  'runs/',
  'runs/..',
  'runs/a%2Fb',
  'runs/__reserved__',
  'runs/run-1/private/meeting',
  'reruns/run-1',
  'https://kiezrun.test/?next=/runs/run-1',
])('%p opens nothing', (link) => {
  expect(getRouteForLink(link)).toBeNull();
});
