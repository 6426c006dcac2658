import { getClubValues, validateClubValues } from '../../../utils/clubForm';

const validateClub = (overrides) =>
  validateClubValues({ ...getClubValues({ name: 'Canal Crew' }), ...overrides });

test('names the chosen city, and stores a blank area as null', () => {
  expect(validateClub({ cityId: 'hamburg', areaName: '  ' }).output).toEqual({
    name: 'Canal Crew',
    description: '',
    city: 'Hamburg',
    cityId: 'hamburg',
    areaName: null,
  });
});

test.each([
  ['name', 0, /at least 2/],
  ['name', 61, /at most 60/],
  ['description', 501, /at most 500/],
  ['areaName', 81, /at most 80/],
])('refuses a %s of %p characters between spaces', (name, length, cause) => {
  expect(validateClub({ [name]: ` ${'x'.repeat(length)} ` }).errorTexts).toEqual({
    [name]: expect.stringMatching(cause),
  });
});
