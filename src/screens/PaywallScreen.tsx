import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { Paywall } from '../components/billing/Paywall';
import { IconButton } from '../components/ui';
import { useWatchParcel } from '../hooks/useWatchParcel';
import type { ScreenProps } from '../navigation/types';
import { useSubscriptionState } from '../services/account';

/** Closes once the server reports a subscription: bought, restored or confirmed late. */
export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const { t } = useTranslation();
  const isSubscribed = useSubscriptionState() === 'active';
  const isFocused = useIsFocused();
  const watchParcel = useWatchParcel();

  function closePaywall() {
    if (navigation.isFocused()) navigation.goBack();
  }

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
