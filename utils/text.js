/** Returns the same element of `items` for the same `seed`. */
export function selectByHash(items, seed) {
  const hash = [...seed].reduce(
    (sum, character) => (sum * 31 + character.codePointAt(0)) % 9973,
    0,
  );
  return items[hash % items.length];
}

/** The first characters of the first and the last word. */
export function getInitials(name) {
  const firstCharacters = name.match(/\S+/g)?.map((word) => [...word][0]) ?? [];
  const [first = '', ...others] = firstCharacters;
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

export const getFirstName = (name) => name.split(/\s+/)[0];

export const formatCount = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** Joins the truthy parts with a middle dot. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');

/** "Mara", "Mara and Jonas" or "Mara, Jonas and 8 more", for a group of `totalCount` people. */
export function formatNameList(names, totalCount) {
  const shownNames = names.slice(0, 2);
  const otherCount = totalCount - shownNames.length;
  if (shownNames.length === 0) return formatCount(totalCount, 'runner');
  if (otherCount <= 0) return shownNames.join(' and ');
  return `${shownNames.join(', ')} and ${otherCount} more`;
}
