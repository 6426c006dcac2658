import { getProfileValues, validateProfileValues } from '../../../utils/profileForm';

const validateProfile = (overrides) =>
  validateProfileValues({ ...getProfileValues({ displayName: 'Lena' }), ...overrides });

test('a name alone is a Berlin profile without photo and pace', () => {
  expect(validateProfile({ displayName: ' Anna Müller ' }).output).toEqual({
    displayName: 'Anna Müller',
    photoUrl: null,
    homeCity: 'Berlin',
    homeCityId: 'berlin',
    paceMinSecPerKm: null,
  });
});

test('a stored pace is shown and saved unchanged', () => {
  const values = getProfileValues({ displayName: 'Lena', paceMinSecPerKm: 305 });
  expect(values.paceMinSecPerKm).toBe('5:05');
  expect(validateProfileValues(values).output.paceMinSecPerKm).toBe(305);
});

test('an unknown home city falls back to Berlin', () => {
  expect(getProfileValues({ homeCityId: 'atlantis' }).homeCityId).toBe('berlin');
});

test.each([
  ['displayName', '   ', /at least 2/],
  ['displayName', 'x'.repeat(41), /at most 40/],
  ['paceMinSecPerKm', '2:59', /between 3:00 and 12:00/],
  ['paceMinSecPerKm', '5.5', /two digits/],
  ['photoUrl', 'https://example.com/photo.jpg', /photo/],
])('refuses %s %p and names the cause', (name, value, cause) => {
  expect(validateProfile({ [name]: value }).errorTexts).toEqual({
    [name]: expect.stringMatching(cause),
  });
});
