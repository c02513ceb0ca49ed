import type { PermissionState } from '../permission';

export interface Notifications {
  /**
   * Shows notifications that arrive in the foreground, and creates the Android channel, which the
   * system settings list as `channelName`. Call it at launch and when the language changes.
   */
  configure(channelName: string): Promise<void>;
  /** Android 13 and later report `denied`, not `undetermined`, before the first request. */
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Returns the Expo push token. Rejects offline, or when the build has no push credentials. */
  getPushToken(): Promise<string>;
  /** Returns `data.url` of the tap that launched the app, once, and null afterwards. */
  getLaunchUrl(): Promise<string | null>;
  /** Reports `data.url` of each later tap. Returns a function that removes the listener. */
  addTapListener(listener: (url: string) => void): () => void;
  /** Reports each notification received in the foreground. Returns a function that removes the listener. */
  addReceiveListener(listener: () => void): () => void;
}
