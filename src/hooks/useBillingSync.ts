import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useRenewalCheck, useRetryGrants } from '../services/billing';
import { showSnackbar } from '../stores/snackbar';
import { useDescribeError } from './useDescribeError';
import { useIsOnline } from './useIsOnline';

/** Sends renewals and interrupted purchases at launch, and when the network or the foreground returns. */
export function useBillingSync() {
  const { t } = useTranslation('billing');
  const describeError = useDescribeError();
  const isOnline = useIsOnline();
  const { mutate } = useRetryGrants();
  useRenewalCheck();

  const retryGrants = useEffectEvent(() =>
    mutate(undefined, {
      onSuccess: (outcomes) => outcomes.includes('granted') && showSnackbar(t('pending.confirmed')),
      onError: (error) => showSnackbar(describeError(error)),
    }),
  );

  useEffect(() => {
    if (!isOnline) return;
    retryGrants();
    return focusManager.subscribe((isFocused) => isFocused && retryGrants());
  }, [isOnline]);
}
