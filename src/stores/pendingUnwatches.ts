import { z } from 'zod';

import { createAccountStore } from './accountStore';

/**
 * Watches that the user removed and the server still has. The server deletes a watch with its
 * alerts, so the call waits until the user can no longer undo.
 */
export const usePendingUnwatchStore = createAccountStore({
  name: 'pendingUnwatches',
  version: 1,
  schema: z.object({ watchIds: z.array(z.string()) }),
  initialData: { watchIds: [] },
  createActions: (set, get) => {
    const listOthers = (watchId: string) => get().watchIds.filter((id) => id !== watchId);
    return {
      addUnwatch: (watchId: string) => set({ watchIds: [...listOthers(watchId), watchId] }),
      removeUnwatch: (watchId: string) => set({ watchIds: listOthers(watchId) }),
    };
  },
});
