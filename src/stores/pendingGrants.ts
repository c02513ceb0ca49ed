import { z } from 'zod';

import { createAccountStore } from './accountStore';

const grantSchema = z.object({ kind: z.enum(['receipt', 'reward']), proof: z.string() });

/** A purchase or a completed video. `proof` is the store's receipt or the server's reward ID. */
export type Grant = z.infer<typeof grantSchema>;

/** What the user paid for or earned, until the server has granted or refused it. */
export const usePendingGrantStore = createAccountStore({
  name: 'pendingGrants',
  version: 1,
  schema: z.object({ grants: z.array(grantSchema) }),
  initialData: { grants: [] },
  createActions: (set, get) => {
    const getOtherGrants = ({ proof }: Grant) =>
      get().grants.filter((other) => other.proof !== proof);
    return {
      addGrant: (grant: Grant) => set({ grants: [...getOtherGrants(grant), grant] }),
      removeGrant: (grant: Grant) => set({ grants: getOtherGrants(grant) }),
    };
  },
});
