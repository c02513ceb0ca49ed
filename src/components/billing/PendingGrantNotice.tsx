import { useTranslation } from 'react-i18next';

import { useDescribeError } from '../../hooks/useDescribeError';
import { useRetryGrants } from '../../services/billing';
import type { Grant } from '../../stores/pendingGrants';
import { showSnackbar } from '../../stores/snackbar';
import { Button, Notice } from '../ui';

export function PendingGrantNotice({ kind }: { kind: Grant['kind'] }) {
  const { t } = useTranslation(['billing', 'common']);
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
      <Button label={t('common:retry')} variant="text" isCompact onPress={retryConfirmation} />
    </Notice>
  );
}
