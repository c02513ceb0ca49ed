import { createElement, useEffect, useImperativeHandle } from 'react';
import { Text, View } from 'react-native';

import type { Adapters } from '../../src/adapters';
import type { CameraPreviewProps } from '../../src/adapters/camera/types';
import type { ProductId, RewardResult } from '../../src/adapters/commerce/types';
import type { LocationResult } from '../../src/adapters/location/types';
import type { PermissionState } from '../../src/adapters/permission';
import { createFakeMapAdapter } from './fakeMapAdapter';

/** What the fakes hold and return. A test presets or inspects it through `adapters.state`. */
function createState() {
  return {
    token: null as string | null,
    location: { status: 'granted', latitude: 44.8378, longitude: -0.5792 } as LocationResult,
    /** Bytes by URI. */
    documents: new Map<string, Uint8Array>(),
    libraryUris: ['file:///cache/library-1.jpg'],
    photoFileNames: new Set<string>(),
    cameraPermission: 'undetermined' as PermissionState,
    notificationPermission: 'undetermined' as PermissionState,
    /** The user's answer to a permission prompt. */
    permissionAnswer: 'granted' as PermissionState,
    launchUrl: null as string | null,
    purchaseOutcome: 'purchased' as 'purchased' | 'cancelled' | 'failed',
    receipts: [] as string[],
    rewardOutcome: 'completed' as RewardResult,
    isAdLoaded: true,
  };
}

type State = ReturnType<typeof createState>;

function createPermission(state: State, key: 'cameraPermission' | 'notificationPermission') {
  return {
    getPermission: jest.fn(async () => state[key]),
    requestPermission: jest.fn(async () => {
      if (state[key] === 'undetermined' || state[key] === 'denied') {
        state[key] = state.permissionAnswer;
      }
      return state[key];
    }),
  };
}

function createDocuments({ documents }: State) {
  const getUri = (accountId: string, fileName: string) => `file:///cache/${accountId}/${fileName}`;
  return {
    write: jest.fn(async (accountId: string, fileName: string, bytes: Uint8Array) => {
      documents.set(getUri(accountId, fileName), bytes);
      return getUri(accountId, fileName);
    }),
    find: jest.fn(async (accountId: string, fileName: string) =>
      documents.has(getUri(accountId, fileName)) ? getUri(accountId, fileName) : null,
    ),
    print: jest.fn(async (_uri: string) => {}),
    share: jest.fn(async (_uri: string) => {}),
    save: jest.fn(async (_uri: string): Promise<'saved' | 'cancelled'> => 'saved'),
    eraseAccount: jest.fn(async (accountId: string) => {
      for (const uri of documents.keys()) {
        if (uri.startsWith(getUri(accountId, ''))) documents.delete(uri);
      }
    }),
  };
}

function createPhotos(state: State) {
  let photoCount = 0;
  return {
    pickFromLibrary: jest.fn(async () => state.libraryUris),
    store: jest.fn(async (_temporaryUri: string) => {
      const fileName = `photo-${++photoCount}.jpg`;
      state.photoFileNames.add(fileName);
      return fileName;
    }),
    getUri: (fileName: string) => `file:///reply-photos/${fileName}`,
    delete: jest.fn(async (fileName: string) => void state.photoFileNames.delete(fileName)),
  };
}

function FakeCameraPreview({ ref, onReady }: CameraPreviewProps) {
  useImperativeHandle(ref, () => ({ takePicture: async () => 'file:///cache/capture.jpg' }));
  useEffect(() => void onReady?.(), [onReady]);
  return createElement(View, { testID: 'camera-preview' });
}

function createNotifications(state: State) {
  const tapListeners = new Set<(url: string) => void>();
  const receiveListeners = new Set<() => void>();
  return {
    ...createPermission(state, 'notificationPermission'),
    configure: jest.fn(async (_channelName: string) => {}),
    getPushToken: jest.fn(async () => 'ExponentPushToken[test]'),
    async getLaunchUrl() {
      const { launchUrl } = state;
      state.launchUrl = null;
      return launchUrl;
    },
    addTapListener(listener: (url: string) => void) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
    addReceiveListener(listener: () => void) {
      receiveListeners.add(listener);
      return () => void receiveListeners.delete(listener);
    },
    emitTap: (url: string) => tapListeners.forEach((listener) => listener(url)),
    emitReceive: () => receiveListeners.forEach((listener) => listener()),
  };
}

function createBilling(state: State) {
  return {
    getProducts: jest.fn(async () => [
      { id: 'single_request' as const, price: '0,99\u00a0€' },
      { id: 'watch_monthly' as const, price: '2,99\u00a0€' },
    ]),
    purchase: jest.fn(async (id: ProductId) => {
      if (state.purchaseOutcome !== 'purchased') return { status: state.purchaseOutcome };
      const receipt = `${id}:${state.receipts.length + 1}`;
      state.receipts.push(receipt);
      return { status: state.purchaseOutcome, receipt };
    }),
    restore: jest.fn(async () => [...state.receipts]),
    validate: jest.fn(async () => {}),
  };
}

/** Returns in-memory adapters whose methods are Jest mocks. */
export function createFakeAdapters(initialState: Partial<State> = {}) {
  const state = { ...createState(), ...initialState };
  const adapters = {
    apiUrl: 'https://api.lopin.example',
    tokenStore: {
      getToken: jest.fn(async () => state.token),
      setToken: jest.fn(async (token: string) => void (state.token = token)),
      deleteToken: jest.fn(async () => void (state.token = null)),
    },
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn() },
    location: { getCurrentPosition: jest.fn(async () => state.location) },
    map: createFakeMapAdapter(),
    documents: createDocuments(state),
    PdfView: ({ uri, accessibilityLabel }) =>
      createElement(Text, { testID: 'pdf-view', accessibilityLabel }, uri),
    photos: createPhotos(state),
    camera: { ...createPermission(state, 'cameraPermission'), Preview: FakeCameraPreview },
    notifications: createNotifications(state),
    openSettings: jest.fn(async () => {}),
    billing: createBilling(state),
    rewards: {
      isAvailable: true,
      showRewarded: jest.fn(async (_rewardId: string) => state.rewardOutcome),
    },
    AdBanner: ({ style }) =>
      state.isAdLoaded ? createElement(View, { testID: 'ad-banner', style }) : null,
  } satisfies Adapters;
  return { ...adapters, state };
}

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;
