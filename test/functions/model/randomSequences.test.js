// MODEL_STEP_COUNT sets the total number of steps. They run in sequences of STEPS_PER_SEQUENCE, each
// on an empty database with the next seed from MODEL_SEED on, so that one can be replayed alone.
import { callables } from '../../../functions/callables.js';
import { startRulesEnvironment, stopRulesEnvironment } from '../../rules/support/environment.js';
import { TestServer } from '../../support/testServer.js';
import { CALLS, Simulation } from './simulation.js';

const STEPS_PER_SEQUENCE = 125;
const SEQUENCE_TIMEOUT_MS = 5 * 60 * 1000;

const stepCount = Number(process.env.MODEL_STEP_COUNT ?? 250);
const firstSeed = Number(process.env.MODEL_SEED ?? 1);
const seeds = Array.from(
  { length: Math.ceil(stepCount / STEPS_PER_SEQUENCE) },
  (_, index) => firstSeed + index,
);

const server = new TestServer(`demo-kiezrun-model-${firstSeed}`);

beforeAll(() => startRulesEnvironment(server.projectId));
afterAll(() => Promise.all([stopRulesEnvironment(), server.close()]));

test('the simulation knows every callable', () => {
  expect(Object.keys(CALLS).sort()).toEqual(Object.keys(callables).sort());
});

test.each(seeds)(
  'the invariants hold after each step of the sequence with seed %i',
  async (seed) => {
    const simulation = new Simulation(server, seed);
    await simulation.start();
    for (let stepIndex = 0; stepIndex < STEPS_PER_SEQUENCE; stepIndex += 1) {
      const violations = await simulation.runStep();
      if (violations.length > 0) {
        throw new Error([...violations, 'After these steps:', ...simulation.history].join('\n'));
      }
    }
    // A sequence of refusals would satisfy every invariant and test nothing.
    expect(simulation.refusalCount).toBeLessThan(STEPS_PER_SEQUENCE / 2);
  },
  SEQUENCE_TIMEOUT_MS,
);
