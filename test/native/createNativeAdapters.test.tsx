import { render, screen } from '@testing-library/react-native';

import { createNativeAdapters } from '../../src/adapters/createNativeAdapters';

jest.mock('expo-notifications', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-pdf-renderer', () =>
  jest.requireActual('react-native-pdf-renderer/dist/mock'),
);

const adapters = createNativeAdapters('https://api.lopin.example/');

test('removes the trailing slash of the API URL', () => {
  expect(adapters.apiUrl).toBe('https://api.lopin.example');
});

test('names the setting when the API URL is missing', () => {
  expect(() => createNativeAdapters('')).toThrow('EXPO_PUBLIC_API_URL');
});

test('sells nothing', async () => {
  expect(await adapters.billing.getProducts()).toEqual([]);
  expect(await adapters.billing.purchase('watch_monthly')).toEqual({ status: 'unavailable' });
});

test('plays no rewarded video', async () => {
  expect(await adapters.rewards.showRewarded('reward-id')).toBe('unavailable');
});

test('renders no banner', () => {
  render(<adapters.AdBanner />);

  expect(screen.toJSON()).toBeNull();
});
