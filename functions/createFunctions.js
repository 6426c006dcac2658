import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import { onCall } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import { callables, invokeCallable } from './callables.js';
import { handleMessageCreated } from './chat/handleMessageCreated.js';
import { systemClock } from './core/clock.js';
import { paths } from './core/paths.js';
import { REGION } from './domain/limits.js';
import { syncProfileSearch } from './friends/profileSearch.js';
import { finishRuns } from './runs/finishRuns.js';
import { extendSeries } from './series/extendSeries.js';

// Triggers and jobs are idempotent, so the platform may retry them.
const TRIGGER_OPTIONS = { region: REGION, retry: true };
const JOB_OPTIONS = { region: REGION, timeZone: 'Europe/Berlin', timeoutSeconds: 540 };

/** Returns every Cloud Function, by name. The default Firebase app must be initialized. */
export function createFunctions({ pushGateway }) {
  const dependencies = { db: getFirestore(), auth: getAuth(), clock: systemClock, pushGateway };

  const callableFunctions = Object.entries(callables).map(([name, { options }]) => [
    name,
    onCall({ region: REGION, ...options }, (request) =>
      invokeCallable(dependencies, name, request.auth?.uid ?? null, request.data),
    ),
  ]);

  return {
    ...Object.fromEntries(callableFunctions),
    onMessageCreated: onDocumentCreated(
      { ...TRIGGER_OPTIONS, document: paths.message('{conversationId}', '{messageId}') },
      (event) => handleMessageCreated(dependencies, event.params),
    ),
    onProfileWritten: onDocumentWritten(
      { ...TRIGGER_OPTIONS, document: paths.profile('{userId}') },
      (event) => syncProfileSearch(dependencies, event.params),
    ),
    extendSeries: onSchedule({ ...JOB_OPTIONS, schedule: 'every day 04:00', retryCount: 3 }, () =>
      extendSeries(dependencies),
    ),
    finishRuns: onSchedule({ ...JOB_OPTIONS, schedule: 'every 15 minutes' }, () =>
      finishRuns(dependencies),
    ),
  };
}
