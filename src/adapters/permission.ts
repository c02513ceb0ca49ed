import type { PermissionResponse } from 'expo';

/** After `denied` the app may ask again. After `blocked` only the system settings can grant it. */
export type PermissionState = 'undetermined' | 'granted' | 'denied' | 'blocked';

export function toPermissionState(response: PermissionResponse): PermissionState {
  if (response.granted) return 'granted';
  if (!response.canAskAgain) return 'blocked';
  return response.status === 'undetermined' ? 'undetermined' : 'denied';
}
