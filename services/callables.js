import { httpsCallable } from 'firebase/functions';

const DEFAULT_TIMEOUT_MS = 30 * 1000;
const LONG_TIMEOUT_MS = 9 * 60 * 1000;
const LONG_RUNNING_CALLABLES = ['deleteAccount', 'exportAccountData', 'deleteClub', 'createBlock'];

export async function callFunction(functions, name, input) {
  const timeout = LONG_RUNNING_CALLABLES.includes(name) ? LONG_TIMEOUT_MS : DEFAULT_TIMEOUT_MS;
  const response = await httpsCallable(functions, name, { timeout })(input);
  return response.data;
}
