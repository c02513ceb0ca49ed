import { useTranslation } from 'react-i18next';

import { useDescribeError } from '../../hooks/useDescribeError';
import { ConnectionError } from '../../services/errors';
import { ListSkeleton, Notice, RetryButton } from '../ui';

/** Shown until the offices are loaded. */
export function OfficePlaceholder({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation('wizard');
  const describeError = useDescribeError();
  if (!error) return <ListSkeleton rowCount={1} />;

  const isOffline = error instanceof ConnectionError;
  return (
    <Notice
      tone="warning"
      icon={isOffline ? 'cloud-off-outline' : undefined}
      message={isOffline ? t('office.offline') : describeError(error)}
    >
      <RetryButton onPress={onRetry} />
    </Notice>
  );
}
