// Each parser takes text as typed and returns `{ value }` or `{ errorText }`. Limits are left to the
// schemas, which the server applies too.

const normalizeText = (text) => text.normalize('NFKC').trim().toLowerCase();

export function parseDistance(text) {
  const numberText = normalizeText(text).replace(/\s*(km|k)$/, '');
  if (!numberText) return { errorText: 'Enter a distance, like 10 or 7.5.' };

  const match = numberText.match(/^(\d+)(?:[.,](\d*))?$/);
  if (!match) return { errorText: 'Type the distance as one number in km, like 10 or 7.5.' };

  const [, integerDigits, decimalDigits = ''] = match;
  if (!/^(\d0?)?$/.test(decimalDigits)) {
    return { errorText: 'Give the distance with one decimal at most, like 21.1.' };
  }
  return { value: Number(`${integerDigits}.${decimalDigits}`) };
}

/** Accepts a comma, a period or no separator, because a phone's number pad has no colon. */
export function parsePace(text) {
  // Replaced before normalizing, which would decompose the acute accent.
  const paceText = normalizeText(text.replace(/[´‘’′]/g, "'"))
    .replace(/\s*(min|s)?\s*(\/\s*km)?$/, '')
    .replace(/["”'′]+$/, '');
  if (!paceText) return { errorText: 'Enter a pace, like 5:30.' };

  const match =
    paceText.match(/^(\d{1,2})(?:\s*(?:[:.,' ]|min|m)\s*(\d{0,2}))?$/) ??
    paceText.match(/^(\d{1,2})(\d{2})$/);
  if (!match) return { errorText: 'Type the pace as minutes and seconds, like 5:30 or 530.' };

  const [, minuteDigits, secondDigits = ''] = match;
  if (/^[1-9]$/.test(secondDigits)) {
    return { errorText: `“${paceText}” is unclear. Give the seconds as two digits, like 5:30.` };
  }
  if (Number(secondDigits) > 59) return { errorText: 'The seconds of a pace go up to 59.' };
  return { value: Number(minuteDigits) * 60 + Number(secondDigits) };
}

export function parseCapacity(text) {
  const numberText = normalizeText(text);
  if (!/^\d+$/.test(numberText)) return { errorText: 'Type a whole number, like 12.' };
  return { value: Number(numberText) };
}

export function parseEmail(text) {
  const email = text.trim().toLowerCase();
  if (!email) return { errorText: 'Enter your email address.' };
  if (!/^[^\s@]+@[^\s@.,]+(\.[^\s@.,]+)+$/.test(email)) {
    return { errorText: 'Type a full email address, like name@example.com.' };
  }
  return { value: email };
}

/** Blank text is null; anything else goes to `parse`. */
export const parseOptional = (parse, text) => (text.trim() ? parse(text) : { value: null });
