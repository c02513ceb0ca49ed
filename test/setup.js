jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// The real module reads its scheme from the native manifest.
jest.mock('expo-linking', () => ({
  createURL: (path) => `lopin://${path}`,
  getInitialURL: jest.fn(async () => null),
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
  openURL: jest.fn(async () => true),
}));
jest.mock('expo-localization', () => ({ useLocales: jest.fn(() => [{ languageCode: 'fr' }]) }));
jest.mock('expo-clipboard', () => ({
  getStringAsync: jest.fn(async () => ''),
  setStringAsync: jest.fn(async () => true),
}));
// The test renderer has no native views, and the sheet warns when it finds no handle.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));

// The garbage collection timers of the query cache must not keep Jest running.
require('@tanstack/react-query').timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => {
    const timer = setTimeout(callback, delay);
    timer.unref?.();
    return timer;
  },
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay),
  clearInterval: (timer) => clearInterval(timer),
});

// These library components update from timers of their own, which a test cannot wrap in `act`.
const TIMER_COMPONENT_PATTERN =
  /^(Badge|BottomSheetScrollView|BottomTabView|LogBoxStateSubscription|Modal|VirtualizedList)$/;
const logError = console.error;
console.error = (...args) => {
  const [message, componentName] = args;
  const isActWarning = typeof message === 'string' && message.includes('not wrapped in act');
  if (!isActWarning || !TIMER_COMPONENT_PATTERN.test(componentName)) logError(...args);
};
