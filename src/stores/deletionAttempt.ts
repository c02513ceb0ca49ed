import { z } from 'zod';

import { createAccountStore } from './accountStore';

/** When a call to delete the account last got no response, in epoch milliseconds. */
export const useDeletionAttemptStore = createAccountStore({
  name: 'deletionAttempt',
  version: 1,
  schema: z.object({ attemptedAt: z.number().nullable() }),
  initialData: { attemptedAt: null },
  createActions: (set) => ({ recordAttempt: () => set({ attemptedAt: Date.now() }) }),
});
