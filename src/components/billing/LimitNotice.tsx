import { useTranslation } from 'react-i18next';

import type { ReachedLimit } from '../../domain/api.gen';
import { useFormat } from '../../hooks/useFormat';
import { Notice } from '../ui';

export function LimitNotice({ limit }: { limit: ReachedLimit }) {
  const { t } = useTranslation('billing');
  const { formatDateTime } = useFormat();
  return (
    <Notice
      tone="warning"
      icon="timer-sand"
      title={limit.message}
      message={t('nextRequest', { date: formatDateTime(limit.nextRequestAt) })}
    />
  );
}
