import { readSettings } from '../../../config/settings';

test('readSettings names the missing variables', () => {
  expect(readSettings).toThrow(/EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN/);
});
