import { isFuture } from 'date-fns/isFuture';
import { useTranslation } from 'react-i18next';

import { useDescribeError } from '../../hooks/useDescribeError';
import { useRestorePurchases } from '../../services/billing';
import { showSnackbar } from '../../stores/snackbar';
import { Button } from '../ui';

type Props = { isDisabled?: boolean; isCompact?: boolean };

export function RestoreButton({ isDisabled, isCompact }: Props) {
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
      label={t(isCompact ? 'restore.shortAction' : 'restore.action')}
      accessibilityLabel={t('restore.action')}
      isCompact={isCompact}
      variant="text"
      isDisabled={isDisabled}
      onPress={restorePurchases}
    />
  );
}
