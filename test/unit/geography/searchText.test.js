import { getSearchWords, matchesSearchQuery } from 'kiezrun-functions/domain/searchText';

test.each(['muller', 'mueller', 'MÜLLER', 'mü', 'mue', 'mül an'])(
  '"%s" matches "Anna Müller"',
  (searchQuery) => {
    expect(matchesSearchQuery('Anna Müller', searchQuery)).toBe(true);
  },
);

test.each([
  ['Weißensee', 'weissensee'],
  ['José', 'jose'],
  ['Łukasz', 'lukasz'],
  ['Søren', 'soeren'],
  ['Ольга', 'оль'],
])('"%s" is found by "%s"', (text, searchQuery) => {
  expect(matchesSearchQuery(text, searchQuery)).toBe(true);
});

test('a query does not match the middle of a word', () => {
  expect(matchesSearchQuery('Anna Müller', 'ller')).toBe(false);
});

test('every query word must match', () => {
  expect(matchesSearchQuery('Anna Müller', 'anna schmidt')).toBe(false);
});

test('punctuation separates words', () => {
  expect(getSearchWords(' Anne-Marie (Berlin) ')).toEqual(['anne', 'marie', 'berlin']);
});
