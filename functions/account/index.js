import * as v from 'valibot';

import { deleteAccount } from './deleteAccount.js';
import { exportAccountData } from './exportAccountData.js';

// Both visit every document of an account, which can exceed the default timeout of 60 seconds.
const LONG_RUNNING_OPTIONS = { timeoutSeconds: 540, memory: '512MiB' };

export const accountCallables = {
  deleteAccount: {
    schema: v.strictObject({}),
    handler: deleteAccount,
    options: LONG_RUNNING_OPTIONS,
    allowsDeletedAccount: true,
  },
  exportAccountData: {
    schema: v.strictObject({}),
    handler: exportAccountData,
    options: LONG_RUNNING_OPTIONS,
  },
};
