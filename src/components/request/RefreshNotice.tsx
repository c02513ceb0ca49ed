import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { Notice, OfflineNotice, RetryButton } from '../ui';

type Props = { hasFailed: boolean; onRetry: () => unknown; style?: StyleProp<ViewStyle> };

/** Says that the data on screen comes from the cache. Renders nothing while it is up to date. */
export function RefreshNotice({ hasFailed, onRetry, style }: Props) {
  const { t } = useTranslation('requests');
  const isOnline = useIsOnline();
  if (!isOnline) return <OfflineNotice style={style} />;
  if (!hasFailed) return null;
  return (
    <Notice tone="warning" message={t('refreshFailed')} style={style}>
      <RetryButton onPress={onRetry} />
    </Notice>
  );
}
