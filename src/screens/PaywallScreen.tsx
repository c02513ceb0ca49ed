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
  const watchParcel = useWatchParcel();

  function closePaywall() {
    if (navigation.isFocused()) navigation.goBack();
  }

  const finishPurchase = useEffectEvent(async () => {
    if (route.params?.parcelId) await watchParcel(route.params.parcelId);
    closePaywall();
  });

  useEffect(() => {
    if (isSubscribed) void finishPurchase();
  }, [isSubscribed]);

  return (
    <Paywall
      action={<IconButton icon="close" label={t('close')} onPress={closePaywall} />}
      isFinishing={isSubscribed}
    />
  );
}
