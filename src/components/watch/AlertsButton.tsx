import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUnreadAlertCount } from '../../services/alerts';
import { IconButton } from '../ui';

export function AlertsButton() {
  const { t } = useTranslation('watch');
  const navigation = useNavigation();
  const count = useUnreadAlertCount();
  return (
    <IconButton
      icon="bell-outline"
      label={count > 0 ? t('alerts.unreadLabel', { count }) : t('alerts.title')}
      hasBadge={count > 0}
      onPress={() => navigation.navigate('Alerts')}
    />
  );
}
