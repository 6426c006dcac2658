const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const TRANSCRIBED_UMLAUTS = /([aou])e+/g;
const WORD_SEPARATORS = /[^\p{L}\p{M}\p{N}]+/u;

// Unicode normalization does not decompose these letters.
const LETTER_REPLACEMENTS = { ß: 'ss', æ: 'a', œ: 'o', ø: 'o', ł: 'l', đ: 'd', ð: 'd', ı: 'i' };
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** Folds case, accents and umlaut spellings: "Müller", "Mueller" and "MULLER" become "muller". */
function normalizeSearchText(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_ACCENTS, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter])
    .replace(TRANSCRIBED_UMLAUTS, '$1')
    .trim();
}

/** Returns the normalized words of `text`, without punctuation. */
export function getSearchWords(text) {
  return normalizeSearchText(text).split(WORD_SEPARATORS).filter(Boolean);
}

/** Returns the form of `text` that a search matcher accepts. Bundled lists store it precomputed. */
export function getSearchKey(text) {
  return getSearchWords(text).join(' ');
}

/** Returns a predicate that is true if each word of `searchQuery` starts a word of a search key. */
export function createSearchMatcher(searchQuery) {
  const wordPrefixes = getSearchWords(searchQuery).map((word) => ` ${word}`);
  return (searchKey) => {
    const paddedKey = ` ${searchKey}`;
    for (const wordPrefix of wordPrefixes) {
      if (!paddedKey.includes(wordPrefix)) return false;
    }
    return true;
  };
}

/** Returns whether each word of `searchQuery` starts a word of `text`. An empty query matches. */
export function matchesSearchQuery(text, searchQuery) {
  return createSearchMatcher(searchQuery)(getSearchKey(text));
}
