import { Linking } from 'react-native';

import { nativeCamera } from './camera/nativeCamera';
import { unavailableCommerce } from './commerce/unavailableCommerce';
import { nativeDocuments } from './documents/nativeDocuments';
import { NativePdfView } from './documents/NativePdfView';
import { nativeHaptics } from './haptics/nativeHaptics';
import { nativeLocation } from './location/nativeLocation';
import { nativeMapAdapter } from './map/nativeMapAdapter';
import { nativeNotifications } from './notifications/nativeNotifications';
import { nativePhotos } from './photos/nativePhotos';
import { nativeTokenStore } from './tokenStore/nativeTokenStore';
import type { Adapters } from './types';

export function createNativeAdapters(apiUrl = process.env.EXPO_PUBLIC_API_URL): Adapters {
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set. See .env.example.');
  return {
    apiUrl: apiUrl.replace(/\/$/, ''),
    tokenStore: nativeTokenStore,
    haptics: nativeHaptics,
    location: nativeLocation,
    map: nativeMapAdapter,
    documents: nativeDocuments,
    PdfView: NativePdfView,
    photos: nativePhotos,
    camera: nativeCamera,
    notifications: nativeNotifications,
    openSettings: () => Linking.openSettings(),
    ...unavailableCommerce,
  };
}
