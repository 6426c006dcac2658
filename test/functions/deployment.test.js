import { callables } from '../../functions/callables.js';
import { REGION } from '../../functions/domain/limits.js';
import * as deployedFunctions from '../../functions/index.js';

const EVENT_FUNCTION_NAMES = ['onMessageCreated', 'onProfileWritten', 'extendSeries', 'finishRuns'];

test('the entry point exports every callable, trigger and job', () => {
  expect(Object.keys(deployedFunctions).sort()).toEqual(
    [...Object.keys(callables), ...EVENT_FUNCTION_NAMES].sort(),
  );
});

test('every function is deployed to the region that the app calls', () => {
  const regions = Object.values(deployedFunctions).flatMap(({ __endpoint }) => __endpoint.region);

  expect(new Set(regions)).toEqual(new Set([REGION]));
});

test('a deployed callable refuses a request without a token', async () => {
  await expect(deployedFunctions.joinRun.run({ data: {} })).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});
