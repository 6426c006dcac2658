import { EmulatorBackend } from '../../../dev/emulatorBackend.mjs';
import { seedBerlinWeek } from '../../../dev/seed/seedBerlinWeek.mjs';

const SEED_TIMEOUT_MS = 120_000;

let backend;
let seed;

const getPort = (address) => Number(address.split(':')[1]);
const readDocument = async (path) => (await backend.db.doc(path).get()).data();

beforeAll(async () => {
  backend = new EmulatorBackend({
    projectId: 'demo-kiezrun-seed',
    host: '127.0.0.1',
    authPort: getPort(process.env.FIREBASE_AUTH_EMULATOR_HOST),
    firestorePort: getPort(process.env.FIRESTORE_EMULATOR_HOST),
  });
  await backend.clear();
  seed = await seedBerlinWeek(backend);
}, SEED_TIMEOUT_MS);

afterAll(() => backend.close());

async function readDistinctRunValues(fieldName) {
  const { docs } = await backend.db.collection('runs').get();
  return [...new Set(docs.map((snapshot) => snapshot.get(fieldName)))].sort();
}

test('the seed has runs of every visibility', async () => {
  expect(await readDistinctRunValues('visibility')).toEqual([
    'friends',
    'open',
    'private',
    'request',
  ]);
});

test('the seed has runs of every status', async () => {
  expect(await readDistinctRunValues('status')).toEqual(['cancelled', 'finished', 'scheduled']);
});

test('the largest club has 60 members', async () => {
  expect(await readDocument(`clubs/${seed.clubIds.canalCrew}`)).toMatchObject({ memberCount: 60 });
});

test("the club's weekly run is full, with a waitlist", async () => {
  expect(await readDocument(`runs/${seed.runIds.clubWeekly}`)).toMatchObject({
    capacity: 40,
    goingCount: 40,
    waitlistCount: 5,
  });
});
