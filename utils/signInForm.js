import { parseEmail } from './parseInput';

export const MIN_PASSWORD_LENGTH = 8;

function getPasswordError(mode, password) {
  if (mode === 'signIn' && !password) return 'Enter your password.';
  if (mode === 'createAccount' && password.length < MIN_PASSWORD_LENGTH) {
    return `Use at least ${MIN_PASSWORD_LENGTH} characters.`;
  }
  return null;
}

/** The first URL in pasted text, without the brackets or punctuation that mail apps put around it. */
export const extractUrl = (text) => text.match(/https?:\/\/[^\s<>"]*[^\s<>".,)]/)?.[0] ?? '';

/** `mode` decides which of `email`, `password` and `link` are required. */
export function validateSignInValues({ email, password, link }, { mode, isSignInLink }) {
  const parsedEmail = parseEmail(email);
  const url = extractUrl(link);
  const isLinkInvalid = mode === 'completeLink' && !isSignInLink(url);
  const errorEntries = Object.entries({
    email: parsedEmail.errorText,
    password: getPasswordError(mode, password),
    link: isLinkInvalid && 'That isn’t a sign-in link. Copy the whole link from the email.',
  }).filter(([, errorText]) => errorText);

  if (errorEntries.length > 0) return { errorTexts: Object.fromEntries(errorEntries) };
  return { output: { email: parsedEmail.value, password, link: url } };
}
