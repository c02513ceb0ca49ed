import type { Notifications } from '../../src/adapters/notifications/types';
import { createPermission, readPermission } from './browserPermissions';
import { showPushBanner } from './PushBanner';

interface Push {
  id: string | number;
  title: string;
  body: string;
  data?: { url?: string };
}

const POLL_INTERVAL_MS = 1000;
const PUSH_TOKEN_KEY = 'dev.pushToken';
const LAST_PUSH_ID_KEY = 'dev.lastPushId';
/** Preset it to start the app as a tap on a notification would. */
const LAUNCH_URL_KEY = 'dev.launchUrl';

/** Returns the pushes that follow the last one returned, also across page loads. */
async function fetchNewPushes(devUrl: string): Promise<Push[]> {
  const token = localStorage.getItem(PUSH_TOKEN_KEY);
  if (!token || !navigator.onLine || readPermission('notifications') !== 'granted') return [];
  // The dev server may be restarting. The next poll returns the same pushes.
  const pushes: Push[] = await fetch(`${devUrl}/pushes?${new URLSearchParams({ token })}`)
    .then((response) => (response.ok ? response.json() : []))
    .catch(() => []);
  const lastId = localStorage.getItem(LAST_PUSH_ID_KEY);
  const newPushes = pushes.slice(pushes.findIndex(({ id }) => String(id) === lastId) + 1);
  const newestPush = newPushes.at(-1);
  if (newestPush) localStorage.setItem(LAST_PUSH_ID_KEY, String(newestPush.id));
  return newPushes;
}

function addListener<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Polls the dev server at `devUrl` for this browser's pushes, and shows each one as a banner. */
export function createBrowserNotifications(devUrl: string): Notifications {
  const tapListeners = new Set<(url: string) => void>();
  const receiveListeners = new Set<() => void>();

  function deliverPush({ title, body, data }: Push) {
    const url = data?.url;
    const onPress = () => url && tapListeners.forEach((listener) => listener(url));
    showPushBanner({ title, body, onPress });
    receiveListeners.forEach((listener) => listener());
  }

  async function pollPushes() {
    (await fetchNewPushes(devUrl)).forEach(deliverPush);
    setTimeout(pollPushes, POLL_INTERVAL_MS);
  }
  pollPushes();

  return {
    ...createPermission('notifications'),
    async configure() {},
    async getPushToken() {
      const token =
        localStorage.getItem(PUSH_TOKEN_KEY) ?? `ExponentPushToken[${crypto.randomUUID()}]`;
      localStorage.setItem(PUSH_TOKEN_KEY, token);
      return token;
    },
    async getLaunchUrl() {
      const url = localStorage.getItem(LAUNCH_URL_KEY);
      localStorage.removeItem(LAUNCH_URL_KEY);
      return url;
    },
    addTapListener: (listener) => addListener(tapListeners, listener),
    addReceiveListener: (listener) => addListener(receiveListeners, listener),
  };
}
