import { REFUSAL_REASONS } from 'kiezrun-functions/domain/refusalReasons';

import { getErrorText, REFUSAL_TEXTS } from '../../../utils/errorText';
import { createFirebaseError, createRefusal } from '../../fakes/firebase/errors';

const getCodeText = (code) => getErrorText(createFirebaseError(code));

test('words exactly the reasons that the server can return', () => {
  expect(Object.keys(REFUSAL_TEXTS).sort()).toEqual([...REFUSAL_REASONS].sort());
});

test('prefers the reason of a refusal to its code', () => {
  const error = { ...createRefusal('contention'), code: 'functions/unavailable' };
  expect(getErrorText(error)).toBe(REFUSAL_TEXTS.contention);
});

test('does not reveal whether an account exists', () => {
  const codes = ['auth/invalid-credential', 'auth/wrong-password', 'auth/user-not-found'];
  expect(new Set(codes.map(getCodeText)).size).toBe(1);
});

test.each([
  'auth/network-request-failed',
  'functions/internal',
  'functions/deadline-exceeded',
  'unavailable',
])('explains %s as a connection problem', (code) => {
  expect(getCodeText(code)).toMatch(/Check your connection/);
});

test.each([new Error('TypeError in a handler'), createRefusal('reason_of_a_newer_server')])(
  'hides the technical message of %p',
  (error) => {
    expect(getErrorText(error)).toBe('Something went wrong. Please try again.');
  },
);
