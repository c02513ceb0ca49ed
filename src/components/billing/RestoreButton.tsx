import { isFuture } from 'date-fns';
import { useTranslation } from 'react-i18next';

import { useDescribeError } from '../../hooks/useDescribeError';
import { useRestorePurchases } from '../../services/billing';
import { showSnackbar } from '../../stores/snackbar';
import { Button } from '../ui';

export function RestoreButton({ isDisabled }: { isDisabled?: boolean }) {
  const { t } = useTranslation('billing');
  const describeError = useDescribeError();
  const { mutateAsync } = useRestorePurchases();

  async function restorePurchases() {
    try {
      const purchases = await mutateAsync();
      const hasSubscription = purchases.some(({ expiresAt }) => expiresAt && isFuture(expiresAt));
      if (hasSubscription) showSnackbar(t('paywall.subscribed'));
      else showSnackbar(t(purchases.length > 0 ? 'restore.noSubscription' : 'restore.empty'));
    } catch (error) {
      showSnackbar(describeError(error));
    }
  }

  return (
    <Button
      label={t('restore.action')}
      variant="text"
      isDisabled={isDisabled}
      onPress={restorePurchases}
    />
  );
}
