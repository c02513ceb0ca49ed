import { z } from 'zod';

import type { Camera } from '../domain/camera';
import { positionSchema } from '../domain/parcelSchema';
import { createAccountStore } from './accountStore';

/** What the map restores at launch. */
export const useMapStore = createAccountStore({
  name: 'map',
  version: 1,
  schema: z.object({
    /** Null until the camera first stops. */
    camera: z.object({ center: positionSchema, zoom: z.number() }).nullable(),
    baseLayer: z.enum(['street', 'aerial']),
  }),
  initialData: { camera: null, baseLayer: 'street' },
  createActions: (set) => ({
    saveCamera: (camera: Camera) => set({ camera }),
    toggleBaseLayer: () =>
      set(({ baseLayer }) => ({ baseLayer: baseLayer === 'street' ? 'aerial' : 'street' })),
  }),
});
