import { useNavigation } from '@react-navigation/native';
import * as Linking from 'expo-linking';
import { useDeferredValue, useEffect } from 'react';
import { create } from 'zustand';

import { useAdapters } from '../adapters';
import { LINK_PREFIX } from '../config/links';
import { parseDeepLink, type DeepLink } from '../domain/deepLink';

// The navigator is mounted again at sign-in, so the link waits outside it.
const usePendingLinkStore = create<{ link: DeepLink | null }>(() => ({ link: null }));

function storeLink(url: string | null) {
  const link = url && parseDeepLink(url, [LINK_PREFIX, Linking.createURL('/')]);
  if (link) usePendingLinkStore.setState({ link });
}

/** Collects the links that launch or reach the app, from the system and from notification taps. */
export function useDeepLinkListener() {
  const { notifications } = useAdapters();
  useEffect(() => {
    void Linking.getInitialURL().then(storeLink);
    void notifications.getLaunchUrl().then(storeLink);
    const subscription = Linking.addEventListener('url', ({ url }) => storeLink(url));
    const removeTapListener = notifications.addTapListener(storeLink);
    return () => {
      subscription.remove();
      removeTapListener();
      usePendingLinkStore.setState({ link: null });
    };
  }, [notifications]);
}

/** Opens the latest collected link, once. Call it from a screen that needs a signed-in user. */
export function usePendingLinkNavigation() {
  const navigation = useNavigation();
  const pendingLink = usePendingLinkStore((state) => state.link);
  // A navigator that is still mounting discards actions, so the first render has no link.
  const link = useDeferredValue(pendingLink, null);
  useEffect(() => {
    if (!link) return;
    usePendingLinkStore.setState({ link: null });
    if (link.kind === 'parcel') {
      navigation.navigate('Tabs', { screen: 'Map', params: { parcelId: link.id } }, { pop: true });
    } else {
      navigation.navigate('RequestDetail', { requestId: link.id });
    }
  }, [link, navigation]);
}
