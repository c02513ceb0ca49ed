import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { Notice } from './Notice';

type Props = { message?: string; style?: StyleProp<ViewStyle> };

/** Renders nothing while the phone is online. */
export function OfflineNotice({ message, style }: Props) {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      message={message ?? t('offline')}
      style={style}
    />
  );
}
