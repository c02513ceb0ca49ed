import type { Adapters } from '../types';

/** Stands where a billing and an ad vendor would: nothing is for sale and no ad is shown. */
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
