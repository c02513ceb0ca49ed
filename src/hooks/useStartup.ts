import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { useAdapters } from '../adapters';
import { connectQueryManagers } from '../services/queryClient';
import { loadSession } from '../stores/session';
import { loadSettings } from '../stores/settings';
import { fontAssets } from '../theme';

/** Loads the fonts, the settings and the session. Returns true when the app can render. */
export function useStartup(): boolean {
  const { tokenStore } = useAdapters();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [areStoresLoaded, setAreStoresLoaded] = useState(false);

  useEffect(() => {
    const controller = new AbortController();
    connectQueryManagers();
    void Promise.all([loadSettings(controller.signal), loadSession(tokenStore)]).then(() =>
      setAreStoresLoaded(true),
    );
    return () => controller.abort();
  }, [tokenStore]);

  return areStoresLoaded && (areFontsLoaded || fontError !== null);
}
