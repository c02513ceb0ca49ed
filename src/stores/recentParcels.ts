import { z } from 'zod';

import type { Parcel } from '../domain/api.gen';
import { parcelSchema } from '../domain/parcelSchema';
import { createAccountStore } from './accountStore';

const MAX_RECENT_PARCELS = 20;

/** The parcels that the user opened, latest first. */
export const useRecentParcelsStore = createAccountStore({
  name: 'recentParcels',
  version: 1,
  schema: z.object({
    entries: z.array(z.object({ parcel: parcelSchema, lastViewedAt: z.string() })),
  }),
  initialData: { entries: [] },
  createActions: (set, get) => {
    const getOtherEntries = (id: string) => get().entries.filter(({ parcel }) => parcel.id !== id);
    return {
      addParcel(parcel: Parcel) {
        const entry = { parcel, lastViewedAt: new Date().toISOString() };
        set({ entries: [entry, ...getOtherEntries(parcel.id)].slice(0, MAX_RECENT_PARCELS) });
      },
      removeParcel: (id: string) => set({ entries: getOtherEntries(id) }),
    };
  },
});
