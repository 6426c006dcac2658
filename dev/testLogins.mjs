export const TEST_PASSWORD = 'kiezrun-dev';

/** The seeded accounts that can sign in. */
export const TEST_LOGINS = [
  { userId: 'mara', email: 'mara@example.com', label: 'Mara, organiser' },
  { userId: 'lena', email: 'lena@example.com', label: 'Lena, regular runner' },
  { userId: 'tom', email: 'tom@example.com', label: 'Tom, newcomer' },
];
