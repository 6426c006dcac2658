import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { paths } from '../../../functions/core/paths.js';
import { setUpTestServer } from '../../support/testServer.js';
import { createReport } from '../../support/userActions.js';

const SCRIPT_PATH = join(__dirname, '../../../scripts/moderate.mjs');
const USER_TARGET = { targetType: 'user', targetId: 'anna' };

const server = setUpTestServer(['anna', 'ben']);

// The script reaches the emulators through the variables of this process.
function runScript(...parameters) {
  return promisify(execFile)(process.execPath, [SCRIPT_PATH, ...parameters], { env: process.env });
}

function runCommand(...parameters) {
  return runScript('--project', server.projectId, ...parameters);
}

test('list prints a report with its control characters escaped', async () => {
  const reportId = await createReport(server, 'ben', { ...USER_TARGET, details: 'Rude\u001b[2J' });
  const { stdout } = await runCommand('list');
  expect(stdout).toContain(reportId);
  expect(stdout).toContain('Rude\\x1B[2J');
});

test('close closes the report', async () => {
  const reportId = await createReport(server, 'ben', USER_TARGET);
  await runCommand('close', reportId);
  expect((await server.getDocument(paths.report(reportId))).status).toBe('closed');
});

test('a failed command prints its cause and exits with 1', async () => {
  await expect(runCommand('remove', 'missing')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('No open report has the id missing.'),
  });
});

test('a command without --project prints the usage and exits with 1', async () => {
  await expect(runScript('list')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Usage:'),
  });
});
