import { TEST_SUITE } from '../../dev/emulatorSuites.mjs';
import { seedBerlinWeek } from '../../dev/seed/seedBerlinWeek.mjs';
import { TestBackend } from '../e2e/support/TestBackend.js';

const LONG_NAME = 'Maximiliane Schwarzenberg-Hohenlohe Diaz';
const LONG_TITLE =
  'Landwehrkanaluferweg sunrise half marathon with coffee, cake and a cold swim too';

/** A run at the limits: an 80-character title, a 40-character host name and 100 attendees. */
async function seedLongContent(backend) {
  await backend.createLogin('long', 'long@example.com');
  await backend.createProfile('long', { displayName: LONG_NAME, paceMinSecPerKm: 645 });
  const clubId = await backend.createClub('long', { name: LONG_TITLE.slice(0, 60) });
  const runId = await backend.createRun('long', {
    title: LONG_TITLE,
    meetAddress: 'By the third lamp post after the old pumping station, Paul-Lincke-Ufer 20–22',
    distanceKm: 42.2,
    paceFromSec: 600,
    paceToSec: 720,
    capacity: 100,
    clubId,
  });
  for (let runnerNumber = 1; runnerNumber < 100; runnerNumber += 1) {
    const userId = `runner${runnerNumber}`;
    await backend.createProfile(userId, {
      displayName: `${LONG_NAME.slice(0, 37)} ${runnerNumber}`,
    });
    await backend.call(userId, 'joinRun', { runId });
  }
  await backend.sendMessage(
    'runner1',
    runId,
    `${LONG_TITLE}. https://example.com/${'a'.repeat(50)}`,
  );
  await backend.sendMessage('runner2', runId, 'مرحبا بالجميع 👋');
  await backend.call('long', 'createBlock', { userId: 'samir' });
  return runId;
}

/** Seeds the week and the extra accounts, and passes the ids to the scenes in `SCENE_IDS`. */
export default async function seedScenes() {
  const backend = new TestBackend(TEST_SUITE.emulators);
  await backend.clear();
  const { runIds, clubIds } = await seedBerlinWeek(backend);
  const longRunId = await seedLongContent(backend);

  await backend.createLogin('jonas', 'jonas@example.com');
  await backend.createLogin('setup', 'setup@example.com');
  await backend.createLogin('empty', 'empty@example.com');
  await backend.createProfile('empty', {
    displayName: 'Kim Lee',
    homeCity: 'Hamburg',
    homeCityId: 'hamburg',
  });
  await backend.createLogin('deleting', 'deleting@example.com');
  await backend.db.doc('deletedUsers/deleting').set({ deletedAt: new Date() });

  await backend.createLogin('guest', 'guest@example.com');
  await backend.createProfile('guest', { displayName: 'Sam Novak' });
  await backend.call('guest', 'joinWaitlist', { runId: runIds.clubWeekly });
  await backend.call('guest', 'joinRun', { runId: runIds.canalLoop });
  await backend.call('mara', 'removeAttendee', { runId: runIds.canalLoop, userId: 'guest' });

  const runs = await backend.listDocuments('runs');
  const findRunId = (title) =>
    runs.filter((run) => run.title === title).sort((a, b) => a.startsAt - b.startsAt)[0].id;
  process.env.SCENE_IDS = JSON.stringify({
    ...runIds,
    ...clubIds,
    longRun: longRunId,
    requestRun: findRunId('Sunrise on the runway'),
    hostedRequestRun: findRunId('Treptow tempo'),
    privateRun: findRunId('Birthday kilometres'),
  });
  await backend.close();
}
