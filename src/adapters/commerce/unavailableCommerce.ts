import type { Adapters } from '../types';

/** The adapters of a build with no billing or ad vendor: no product, no video and no banner. */
export const unavailableCommerce: Pick<Adapters, 'billing' | 'rewards' | 'AdBanner'> = {
  billing: {
    getProducts: async () => [],
    purchase: async () => ({ status: 'unavailable' }),
    restore: async () => [],
    validate: async () => {},
  },
  rewards: { isAvailable: false, showRewarded: async () => 'unavailable' },
  AdBanner: () => null,
};
