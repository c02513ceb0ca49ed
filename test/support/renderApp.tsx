import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, configure, render, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { useLocales, type Locale } from 'expo-localization';

import { createApp } from '../../src/App';
import type { Account } from '../../src/domain/api.gen';
import { navigationRef } from '../../src/navigation/RootNavigator';
import type { RootStackParamList } from '../../src/navigation/types';
import { saveSession } from '../../src/stores/session';
import { hideSnackbar } from '../../src/stores/snackbar';
import { createFakeAdapters, type FakeAdapters } from './fakeAdapters';
import { createFakeServer, type FakeServer } from './fakeServer';
import { buildAccount } from './fixtures';

configure({ asyncUtilTimeout: 10_000 });
// A response is rendered by the `act` that receives it, without waiting for a timer.
notifyManager.setScheduler(queueMicrotask);

beforeEach(async () => {
  hideSnackbar();
  await AsyncStorage.clear();
});

type Options = {
  /** True by default. */
  signedIn?: boolean;
  /** The response of GET /me, unless `server` already has one. */
  account?: Account;
  server?: FakeServer;
  adapters?: FakeAdapters;
  /** The device language. French by default. */
  language?: string;
  isOnline?: boolean;
  initialUrl?: string;
};

export async function advanceTimers(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function launchApp(server: FakeServer, adapters: FakeAdapters, options: Options) {
  const { language = 'fr', isOnline = server.state.isReachable, initialUrl = null } = options;
  globalThis.fetch = server.fetch;
  server.state.isReachable = isOnline;
  onlineManager.setOnline(isOnline);
  jest.mocked(useLocales).mockReturnValue([{ languageCode: language } as Locale]);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(initialUrl);

  const App = createApp(adapters);
  render(<App />);
  await waitFor(() => expect(screen.queryAllByRole('heading').length).toBeGreaterThan(0));
  if (isOnline) await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

/** Renders the whole app on an in-memory server and fake adapters, and waits for its first screen. */
export async function renderApp(options: Options = {}) {
  const {
    signedIn = true,
    account = buildAccount(),
    server = createFakeServer(),
    adapters = createFakeAdapters(),
  } = options;
  if (!server.hasHandler('GET /me')) server.on('GET /me', account);
  if (!server.hasHandler('POST /auth/logout')) server.on('POST /auth/logout', undefined);
  if (signedIn) await saveSession(adapters.tokenStore, { token: 'test-token', userId: account.id });
  await launchApp(server, adapters, options);

  return {
    server,
    adapters,
    /** Kills and launches the app. The phone's storage and the server are kept. */
    async restartApp(changes: Pick<Options, 'language' | 'isOnline' | 'initialUrl'> = {}) {
      // The persister writes in a macrotask after each fetch.
      await advanceTimers(0);
      screen.unmount();
      await launchApp(server, adapters, { language: options.language, ...changes });
    },
    /** Toggles airplane mode. */
    async setOnline(isOnline: boolean) {
      server.state.isReachable = isOnline;
      const listener = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
      await act(async () => listener?.({ isConnected: isOnline } as NetInfoState));
    },
  };
}

export async function navigateTo<Name extends keyof RootStackParamList>(
  name: Name,
  params?: RootStackParamList[Name],
) {
  await act(async () =>
    navigationRef.dispatch({ type: 'NAVIGATE', payload: { name, params, pop: true } }),
  );
}

export function getCurrentRoute() {
  return navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
}

export async function waitForRoute(name: string) {
  await waitFor(() => expect(getCurrentRoute()?.name).toBe(name));
}

/** Delivers a link to the running app. */
export async function openUrl(url: string) {
  const listener = jest.mocked(Linking.addEventListener).mock.lastCall?.[1];
  await act(async () => listener?.({ url }));
}
