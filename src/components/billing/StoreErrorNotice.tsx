import { useTranslation } from 'react-i18next';

import { Notice, RetryButton } from '../ui';

export function StoreErrorNotice({ onRetry }: { onRetry: () => unknown }) {
  const { t } = useTranslation('billing');
  return (
    <Notice tone="warning" message={t('storeError')}>
      <RetryButton onPress={onRetry} />
    </Notice>
  );
}
