import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { Location, LocationResult } from './types';

// getCurrentPositionAsync has no timeout of its own and can wait indefinitely indoors.
const POSITION_TIMEOUT_MS = 15_000;

async function readPosition(): Promise<LocationResult> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
  });
  try {
    // The default accuracy, about 100 m, would often point at another parcel.
    const position = await Promise.race([
      getCurrentPositionAsync({ accuracy: Accuracy.High }),
      timeout,
    ]);
    if (!position) return { status: 'unavailable' };
    const { latitude, longitude } = position.coords;
    return { status: 'granted', latitude, longitude };
  } finally {
    clearTimeout(timer);
  }
}

export const nativeLocation: Location = {
  async getCurrentPosition() {
    try {
      const permission = await requestForegroundPermissionsAsync();
      return permission.granted ? await readPosition() : { status: 'denied' };
    } catch {
      return { status: 'unavailable' };
    }
  },
};
