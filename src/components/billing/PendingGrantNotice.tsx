import { useTranslation } from 'react-i18next';

import { useDescribeError } from '../../hooks/useDescribeError';
import { useRetryGrants } from '../../services/billing';
import type { Grant } from '../../stores/pendingGrants';
import { showSnackbar } from '../../stores/snackbar';
import { Notice, RetryButton } from '../ui';

export function PendingGrantNotice({ kind }: { kind: Grant['kind'] }) {
  const { t } = useTranslation('billing');
  const describeError = useDescribeError();
  const { mutateAsync: retryGrants } = useRetryGrants();

  async function retryConfirmation() {
    try {
      if ((await retryGrants()).includes('pending')) showSnackbar(t('pending.unchanged'));
    } catch (error) {
      showSnackbar(describeError(error));
    }
  }

  return (
    <Notice icon="progress-clock" title={t(`pending.${kind}`)} message={t('pending.message')}>
      <RetryButton onPress={retryConfirmation} />
    </Notice>
  );
}
