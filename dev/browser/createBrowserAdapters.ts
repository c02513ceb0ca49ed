import type { Adapters } from '../../src/adapters';
import { unavailableCommerce } from '../../src/adapters/commerce/unavailableCommerce';
import { createCommerceFakes } from '../fakes/createCommerceFakes';
import { browserCamera } from './browserCamera';
import { browserDocuments } from './browserDocuments';
import { browserLocation } from './browserLocation';
import { createBrowserNotifications } from './browserNotifications';
import { BrowserPdfView } from './BrowserPdfView';
import { openSettings } from './browserPermissions';
import { browserPhotos } from './browserPhotos';
import { browserMapAdapter } from './map/browserMapAdapter';

const TOKEN_KEY = 'dev.token';

export function createBrowserAdapters(urls: { apiUrl: string; devUrl: string }): Adapters {
  const hasVendors = localStorage.getItem('dev.commerce') !== 'unavailable';
  return {
    apiUrl: urls.apiUrl,
    tokenStore: {
      getToken: async () => localStorage.getItem(TOKEN_KEY),
      setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
      deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
    },
    haptics: { playSelection() {}, playSuccess() {} },
    location: browserLocation,
    map: browserMapAdapter,
    documents: browserDocuments,
    PdfView: BrowserPdfView,
    photos: browserPhotos,
    camera: browserCamera,
    notifications: createBrowserNotifications(urls.devUrl),
    openSettings,
    ...(hasVendors ? createCommerceFakes(urls.devUrl) : unavailableCommerce),
  };
}
