import { flattenSections } from '../../../utils/sections';
import { formatNameList, getInitials } from '../../../utils/text';

test.each([
  ['Lena', 'L'],
  [' anna maria  öztürk ', 'AÖ'],
  ['🏃 Mara', '🏃M'],
  ['', ''],
])('the initials of %p are %p', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

test.each([
  [[], 1, '1 runner'],
  [['Mara'], 1, 'Mara'],
  [['Mara', 'Tom'], 2, 'Mara and Tom'],
  [['Mara', 'Tom', 'Lena'], 10, 'Mara, Tom and 8 more'],
])('the names %j of %p people read %p', (names, totalCount, expectedText) => {
  expect(formatNameList(names, totalCount)).toBe(expectedText);
});

test('only the first row of a section carries its title, and empty sections disappear', () => {
  const sections = Object.entries({ Requests: [], Friends: [{ id: 'a' }, { id: 'b' }] });
  expect(flattenSections(sections)).toEqual([{ id: 'a', sectionTitle: 'Friends' }, { id: 'b' }]);
});
