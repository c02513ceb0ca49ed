import type { PermissionState } from '../../src/adapters/permission';
import { showSheet } from '../fakes/DevOverlay';
import { SandboxSheet } from '../fakes/SandboxSheet';

type PermissionName = 'camera' | 'notifications';

export function readPermission(name: PermissionName): PermissionState {
  const state = localStorage.getItem(`dev.permission.${name}`) as PermissionState | null;
  return state ?? 'undetermined';
}

function writePermission(name: PermissionName, state: PermissionState) {
  localStorage.setItem(`dev.permission.${name}`, state);
}

/**
 * Keeps the state in localStorage, under `dev.permission.<name>`. A request is granted when the
 * state is undetermined; any other preset state is the user's answer.
 */
export function createPermission(name: PermissionName) {
  return {
    getPermission: async () => readPermission(name),
    async requestPermission() {
      if (readPermission(name) === 'undetermined') writePermission(name, 'granted');
      return readPermission(name);
    },
  };
}

export async function openSettings() {
  const state = await showSheet<PermissionState | null>((close) => (
    <SandboxSheet
      title="Réglages du téléphone"
      description="Appareil photo et notifications. La position se règle dans le navigateur."
      actions={[
        { label: 'Tout autoriser', testID: 'sandbox-succeed', onPress: () => close('granted') },
        { label: 'Tout refuser', testID: 'sandbox-fail', onPress: () => close('blocked') },
        { label: 'Revenir à Lopin', testID: 'sandbox-cancel', onPress: () => close(null) },
      ]}
    />
  ));
  if (state) {
    writePermission('camera', state);
    writePermission('notifications', state);
  }
  // AppState then reports a return to the foreground, as it does on a phone.
  document.dispatchEvent(new Event('visibilitychange'));
}
