import * as v from 'valibot';

import { LIMITS } from 'kiezrun-functions/domain/limits';

import { formatPace } from './pace';

const { distanceKm, paceSec, capacity } = LIMITS;
const PACE_RANGE_TEXT = `Pace must be between ${formatPace(paceSec.min)} and ${formatPace(paceSec.max)} per km.`;
const MISSING_PIN_TEXT = 'Choose where you meet.';

const FIELD_ERROR_TEXTS = {
  distanceKm: `Distance must be between ${distanceKm.min} and ${distanceKm.max} km.`,
  paceFromSec: PACE_RANGE_TEXT,
  paceToSec: PACE_RANGE_TEXT,
  paceMinSecPerKm: PACE_RANGE_TEXT,
  paceGroups: 'Pace groups can’t overlap. Start each one where the faster one ends.',
  capacity: `Pick a limit between ${capacity.min} and ${capacity.max}, or leave it empty.`,
  meetLat: MISSING_PIN_TEXT,
  meetLng: MISSING_PIN_TEXT,
  photoUrl: 'That photo couldn’t be used. Try another one.',
  reason: 'Pick a reason.',
};

function getIssueText(issue) {
  if (issue.type === 'partial_check') return 'Put the faster pace first, like 5:00 to 6:00.';
  const fieldText = FIELD_ERROR_TEXTS[issue.path.at(-1).key];
  if (fieldText) return fieldText;
  if (issue.type === 'min_length') {
    return issue.requirement > 1
      ? `Use at least ${issue.requirement} characters.`
      : 'Fill this in.';
  }
  if (issue.type === 'max_length') {
    return `Use at most ${issue.requirement} characters. This has ${issue.received}.`;
  }
  return 'Check this field.';
}

/**
 * Validates a form with the schema that the server uses. `buildInput(read)` returns the schema's
 * input, where `read(path, parseResult)` unwraps a parser's result and records its error.
 * Returns `{ output }`, or `{ errorTexts }` by field path.
 */
export function validateFields(schema, buildInput) {
  const errorTexts = {};
  const input = buildInput((path, { value, errorText }) => {
    if (errorText) errorTexts[path] = errorText;
    return value;
  });

  const { issues = [], output } = v.safeParse(schema, input);
  for (const issue of issues) errorTexts[v.getDotPath(issue)] ??= getIssueText(issue);
  return Object.keys(errorTexts).length > 0 ? { errorTexts } : { output };
}
