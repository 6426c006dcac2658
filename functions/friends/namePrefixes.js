import { getSearchWords } from '../domain/searchText.js';

// Firestore allows one `array-contains` per query. The index therefore also holds the prefixes of
// each pair of words, so that "anna m" does not have to scan every Anna.

function getWordPrefixes(word) {
  const characters = [...word];
  return characters.map((_, index) => characters.slice(0, index + 1).join(''));
}

function joinPrefixes(prefixes) {
  return [...prefixes].sort().join(' ');
}

/** Returns every index key under which `displayName` can be found. */
export function getNamePrefixes(displayName) {
  const prefixesByWord = getSearchWords(displayName).map(getWordPrefixes);
  const pairs = prefixesByWord.flatMap((prefixes, index) => {
    const laterPrefixes = prefixesByWord.slice(index + 1).flat();
    return prefixes.flatMap((first) => laterPrefixes.map((last) => joinPrefixes([first, last])));
  });
  return [...new Set([...prefixesByWord.flat(), ...pairs])];
}

/** Returns the most selective index key for `searchQuery`, or '' if it has no word. */
export function getQueryPrefix(searchQuery) {
  const [longestWord, ...otherWords] = getSearchWords(searchQuery).sort(
    (a, b) => b.length - a.length,
  );
  if (!longestWord) return '';
  // A prefix of the longest word may match the same word of a name, so it forms no pair.
  const secondWord = otherWords.find((word) => !longestWord.startsWith(word));
  return secondWord ? joinPrefixes([longestWord, secondWord]) : longestWord;
}
