import { useTranslation } from 'react-i18next';

import { Button, Notice } from '../ui';

export function StoreErrorNotice({ onRetry }: { onRetry: () => unknown }) {
  const { t } = useTranslation(['billing', 'common']);
  return (
    <Notice tone="warning" message={t('storeError')}>
      <Button label={t('common:retry')} variant="text" isCompact onPress={() => onRetry()} />
    </Notice>
  );
}
