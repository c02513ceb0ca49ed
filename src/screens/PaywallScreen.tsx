import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { Paywall } from '../components/billing/Paywall';
import { IconButton } from '../components/ui';
import { useCloseScreen } from '../hooks/useCloseScreen';
import { useWatchParcel } from '../hooks/useWatchParcel';
import type { ScreenProps } from '../navigation/types';
import { useSubscriptionState } from '../services/account';

/** Closes once the server reports a subscription: bought, restored or confirmed late. */
export function PaywallScreen({ route }: ScreenProps<'Paywall'>) {
  const { t } = useTranslation();
  const isSubscribed = useSubscriptionState() === 'active';
  const isFocused = useIsFocused();
  const closePaywall = useCloseScreen();
  const watchParcel = useWatchParcel();

  const finishPurchase = useEffectEvent(async () => {
    if (route.params?.parcelId) await watchParcel(route.params.parcelId);
    closePaywall();
  });

  // A late confirmation can arrive while a legal page covers the paywall.
  useEffect(() => {
    if (isSubscribed && isFocused) void finishPurchase();
  }, [isSubscribed, isFocused]);

  return (
    <Paywall
      action={<IconButton icon="close" label={t('close')} onPress={closePaywall} />}
      isFinishing={isSubscribed}
    />
  );
}
