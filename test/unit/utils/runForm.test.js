import {
  getChangedFields,
  getDefaultRunValues,
  getDefaultUntilDate,
  getNextPaceGroup,
  getNextWeekdayDate,
  getRunValues,
  shiftUntilDate,
  validateRunValues,
} from '../../../utils/runForm';
import { buildStoredRun } from '../../fakes/documents';
import { buildRunFields, MEETING_POINT } from '../../support/builders';

const todayDate = '2027-02-01';

function validateRun(overrides) {
  const requiredValues = { title: 'Canal loop', ...MEETING_POINT };
  return validateRunValues({
    ...getDefaultRunValues({ todayDate }),
    ...requiredValues,
    ...overrides,
  });
}

const buildGroups = (...ranges) =>
  ranges.map(([paceFromSec, paceToSec]) => ({ paceFromSec, paceToSec }));

describe('getDefaultRunValues', () => {
  test('is an open 10 km run tomorrow at 18:30 once it has a title and a pin', () => {
    expect(validateRun().output).toMatchObject({
      localDate: '2027-02-02',
      localTime: '18:30',
      distanceKm: 10,
      paceFromSec: 330,
      paceToSec: 360,
      visibility: 'open',
      capacity: null,
      paceGroups: null,
    });
  });

  test.each([
    [300, '4:45', '5:15'],
    [185, '3:00', '3:20'],
    [720, '11:45', '12:00'],
  ])('centers on a typical pace of %p s, within the limits', (typicalPaceSec, from, to) => {
    expect(getDefaultRunValues({ todayDate, typicalPaceSec })).toMatchObject({
      paceFromSec: from,
      paceToSec: to,
    });
  });
});

describe('validateRunValues', () => {
  test.each([
    [{ title: '     ' }, 'title', /at least 3/],
    [{ title: 'x'.repeat(81) }, 'title', /at most 80.*81/],
    [{ meetLat: null }, 'meetLat', /where you meet/],
    [{ meetAddress: 'x'.repeat(201) }, 'meetAddress', /at most 200/],
    [{ vibe: 'x'.repeat(281) }, 'vibe', /at most 280/],
    [{ distanceKm: '0,9' }, 'distanceKm', /between 1 and 100/],
    [{ distanceKm: '100,1' }, 'distanceKm', /between 1 and 100/],
    [{ distanceKm: 'abc' }, 'distanceKm', /one number/],
    [{ paceFromSec: '2:59' }, 'paceFromSec', /between 3:00 and 12:00/],
    [{ paceToSec: '12:01' }, 'paceToSec', /between 3:00 and 12:00/],
    [{ paceToSec: '5.5' }, 'paceToSec', /two digits/],
    [{ paceFromSec: '6:00', paceToSec: '5:00' }, 'paceToSec', /faster pace first/],
    [{ capacity: '1' }, 'capacity', /between 2 and 100/],
    [{ capacity: '101' }, 'capacity', /between 2 and 100/],
    [{ paceGroups: buildGroups(['5', '6'], ['5:30', '7']) }, 'paceGroups', /overlap/],
    [{ paceGroups: buildGroups(['5', '6'], ['7', '6']) }, 'paceGroups.1.paceToSec', /faster/],
    [{ paceGroups: buildGroups(['x', '6'], ['6', '7']) }, 'paceGroups.0.paceFromSec', /minutes/],
  ])('case %#: reports only the invalid field, and the cause', (overrides, path, cause) => {
    expect(validateRun(overrides).errorTexts).toEqual({ [path]: expect.stringMatching(cause) });
  });

  test('reports the pace order together with the errors of other fields', () => {
    const { errorTexts } = validateRun({ title: '', paceFromSec: '6:00', paceToSec: '5:00' });
    expect(Object.keys(errorTexts)).toEqual(['title', 'paceToSec']);
  });

  test.each(['<b>hi</b>', '🏃‍♀️ Lauf ☕', 'ריצת ערב'])('keeps the text %p as typed', (text) => {
    expect(validateRun({ title: text, vibe: text }).output).toMatchObject({
      title: text,
      vibe: text,
    });
  });

  test('sorts pace groups, and ignores the hidden range for their span', () => {
    const paceGroups = buildGroups(['6', '7'], ['5', '6']);
    expect(validateRun({ paceGroups, paceFromSec: 'invalid' }).output).toMatchObject({
      paceGroups: buildGroups([300, 360], [360, 420]),
      paceFromSec: 300,
      paceToSec: 420,
    });
  });
});

describe('editing a run', () => {
  const storedFields = { distanceKm: 21.1, capacity: 12 };
  const paceGroups = buildGroups([330, 345], [345, 360]);
  const run = buildStoredRun({ ...storedFields, paceGroups });
  const values = getRunValues({ run, meetingPoint: MEETING_POINT });
  const { output: fields } = validateRunValues(values);

  test('the form reproduces the stored fields', () => {
    expect(fields).toMatchObject(buildRunFields({ ...storedFields, paceGroups }));
  });

  test('another spelling of the same value is no change', () => {
    const { output } = validateRunValues({ ...values, distanceKm: '21,1 km' });
    expect(getChangedFields(fields, output)).toEqual({});
  });

  test('an emptied capacity is a change to null', () => {
    const { output } = validateRunValues({ ...values, capacity: '' });
    expect(getChangedFields(fields, output)).toEqual({ capacity: null });
  });
});

describe('dates of the form', () => {
  test('a series defaults to six runs', () => {
    expect(getDefaultUntilDate('2027-02-02')).toBe('2027-03-09');
  });

  test('moving the first run keeps the number of runs', () => {
    const series = { localDate: '2027-02-02', repeatUntilDate: '2027-02-18' };
    expect(shiftUntilDate(series, '2027-03-26')).toBe('2027-04-09');
  });

  test.each([
    ['2026-11-03', '2027-02-02'],
    ['2027-01-25', '2027-02-08'],
    ['2027-02-01', '2027-02-08'],
    ['2027-02-20', '2027-02-27'],
  ])('a run of %s is posted again on %s', (localDate, expectedDate) => {
    expect(getNextWeekdayDate(localDate, todayDate)).toBe(expectedDate);
  });
});

test('a new pace group starts where the last one ends', () => {
  expect(getNextPaceGroup({ paceToSec: '615' })).toEqual({
    paceFromSec: '6:15',
    paceToSec: '6:45',
  });
});
