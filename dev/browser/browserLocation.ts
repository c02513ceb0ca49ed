import type { Location } from '../../src/adapters/location/types';

export const browserLocation: Location = {
  getCurrentPosition: () =>
    new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords: { latitude, longitude } }) =>
          resolve({ status: 'granted', latitude, longitude }),
        (error) =>
          resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
        { timeout: 15_000 },
      );
    }),
};
