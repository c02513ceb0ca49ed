import { useTranslation } from 'react-i18next';

import { Button } from './Button';

/** The action of a `Notice` that reports a failure. */
export function RetryButton({ onPress }: { onPress: () => unknown }) {
  const { t } = useTranslation();
  return <Button label={t('retry')} variant="text" isCompact onPress={onPress} />;
}
