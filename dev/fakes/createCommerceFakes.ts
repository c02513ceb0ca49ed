import { FakeAdBanner } from './FakeAdBanner';
import { createFakeBilling } from './fakeBilling';
import { createFakeRewards } from './fakeRewards';

/** The fakes need a `DevOverlay` around the app. */
export function createCommerceFakes(devUrl: string) {
  return {
    billing: createFakeBilling(devUrl),
    rewards: createFakeRewards(devUrl),
    AdBanner: FakeAdBanner,
  };
}
