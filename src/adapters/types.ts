import type { ComponentType } from 'react';

import type { Camera } from './camera/types';
import type { AdBannerProps, Billing, Rewards } from './commerce/types';
import type { Documents, PdfViewProps } from './documents/types';
import type { Haptics } from './haptics/types';
import type { Location } from './location/types';
import type { MapAdapter } from './map/types';
import type { Notifications } from './notifications/types';
import type { Photos } from './photos/types';
import type { TokenStore } from './tokenStore/types';

/** Everything that the app takes from the device or a vendor. Each entry point supplies a set. */
export interface Adapters {
  /** The server's base URL, without a trailing slash. */
  apiUrl: string;
  tokenStore: TokenStore;
  haptics: Haptics;
  location: Location;
  map: MapAdapter;
  documents: Documents;
  PdfView: ComponentType<PdfViewProps>;
  photos: Photos;
  camera: Camera;
  notifications: Notifications;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  billing: Billing;
  rewards: Rewards;
  AdBanner: ComponentType<AdBannerProps>;
}
