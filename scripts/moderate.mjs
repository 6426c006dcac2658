// The operator's moderation tool. It authenticates with Application Default Credentials.
import { inspect, parseArgs } from 'node:util';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { systemClock } from '../functions/core/clock.js';
import {
  closeReport,
  disableAccount,
  enableAccount,
  listOpenReports,
  MAX_LISTED_REPORTS,
  removeReportedContent,
} from '../functions/moderation/operatorActions.js';
import { createPushGateway } from '../functions/push/createPushGateway.js';

const USAGE = `Usage: node scripts/moderate.mjs --project <projectId> <command>

  list                 Print the ${MAX_LISTED_REPORTS} oldest open reports
  remove <reportId>    Remove the reported content
  disable <userId>     Disable an account
  enable <userId>      Enable a disabled account
  close <reportId>     Close a report, erasing its copy and its user ids`;

const ACTIONS = new Map([
  ['remove', { runAction: removeReportedContent, resultText: 'Removed the content of report' }],
  ['disable', { runAction: disableAccount, resultText: 'Disabled account' }],
  ['enable', { runAction: enableAccount, resultText: 'Enabled account' }],
  ['close', { runAction: closeReport, resultText: 'Closed report' }],
]);

function createDependencies(projectId) {
  const app = initializeApp({ projectId });
  const db = getFirestore(app);
  return { db, auth: getAuth(app), clock: systemClock, pushGateway: createPushGateway(db) };
}

/** `inspect` escapes control characters, which reported text could use to drive the terminal. */
function formatReport({ id, createdAt, content, ...fields }) {
  const { sentAt, ...contentFields } = content;
  const report = {
    id,
    createdAt: createdAt.toDate(),
    ...fields,
    content: { ...contentFields, ...(sentAt && { sentAt: sentAt.toDate() }) },
  };
  return inspect(report, { maxStringLength: null });
}

async function runCommand() {
  const { values, positionals } = parseArgs({
    options: { project: { type: 'string' } },
    allowPositionals: true,
  });
  const [command, ...operands] = positionals;

  if (values.project && command === 'list' && operands.length === 0) {
    const reports = await listOpenReports(createDependencies(values.project));
    return reports.map(formatReport).join('\n') || 'No open reports.';
  }
  if (values.project && ACTIONS.has(command) && operands.length === 1) {
    const { runAction, resultText } = ACTIONS.get(command);
    await runAction(createDependencies(values.project), operands[0]);
    return `${resultText} ${operands[0]}.`;
  }
  throw new Error(USAGE);
}

try {
  console.log(await runCommand());
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
