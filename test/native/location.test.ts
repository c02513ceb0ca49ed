import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

import { nativeLocation } from '../../src/adapters/location/nativeLocation';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
});

test('returns the position once permission is granted', async () => {
  const coords = { latitude: 44.84, longitude: -0.58 };
  getCurrentPositionAsync.mockResolvedValue({ coords });

  expect(await nativeLocation.getCurrentPosition()).toEqual({ status: 'granted', ...coords });
});

test('reads no position when permission is denied', async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await nativeLocation.getCurrentPosition()).toEqual({ status: 'denied' });
  expect(getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('is unavailable when location services are off', async () => {
  getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await nativeLocation.getCurrentPosition()).toEqual({ status: 'unavailable' });
});

test('is unavailable when no position arrives within 15 seconds', async () => {
  getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const result = nativeLocation.getCurrentPosition();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toEqual({ status: 'unavailable' });
});
