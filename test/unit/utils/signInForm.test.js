import { extractUrl, validateSignInValues } from '../../../utils/signInForm';

const LINK = 'https://kiezrun.test/links?mode=signIn&oobCode=a-b_c';

function validateSignIn(mode, overrides) {
  const values = { email: 'runner@example.com', password: '', link: '', ...overrides };
  return validateSignInValues(values, { mode, isSignInLink: (url) => url === LINK });
}

test('normalizes the email and leaves the password as typed', () => {
  const { output } = validateSignIn('signIn', { email: ' Runner@Example.com ', password: ' Pw ' });
  expect(output).toMatchObject({ email: 'runner@example.com', password: ' Pw ' });
});

test.each([
  ['signIn', { email: '' }, ['email', 'password']],
  ['signIn', { password: 'short' }, []],
  ['createAccount', { password: '1234567' }, ['password']],
  ['createAccount', { password: '12345678' }, []],
  ['resetPassword', {}, []],
  ['requestLink', {}, []],
  ['completeLink', { link: 'https://example.com' }, ['link']],
  ['completeLink', { link: LINK }, []],
])('mode %s with %j has errors at %j', (mode, overrides, expectedNames) => {
  expect(Object.keys(validateSignIn(mode, overrides).errorTexts ?? {})).toEqual(expectedNames);
});

test.each([`<${LINK}>`, `Open ${LINK}.`, `(${LINK})`, `"${LINK}"`, `\n${LINK}\nThanks`])(
  'finds the link in the pasted text %p',
  (text) => {
    expect(extractUrl(text)).toBe(LINK);
  },
);
