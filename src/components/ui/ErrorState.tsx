import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDescribeError } from '../../hooks/useDescribeError';
import { ConnectionError } from '../../services/errors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

type Props = {
  error: unknown;
  onRetry: () => unknown;
  /** Further buttons, below "Retry". */
  children?: ReactNode;
};

/** Fills a screen that has no data to show because of `error`. */
export function ErrorState({ error, onRetry, children }: Props) {
  const { t } = useTranslation();
  const message = useDescribeError()(error);
  const isOffline = error instanceof ConnectionError;
  useAnnouncement(message);
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={t(isOffline ? 'error.connectionTitle' : 'error.title')}
      message={message}
    >
      <Button label={t('retry')} icon="refresh" onPress={onRetry} />
      {children}
    </EmptyState>
  );
}
