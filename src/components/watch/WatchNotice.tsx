import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useEnablePush } from '../../hooks/usePush';
import { useSubscriptionState } from '../../services/account';
import { PushPermissionButton } from '../account/PushPermissionButton';
import { Button, Notice } from '../ui';

/** Says why alerts would not reach the user. Renders nothing when they do. */
export function WatchNotice({ hasWatches }: { hasWatches: boolean }) {
  const { t } = useTranslation(['watch', 'billing']);
  const navigation = useNavigation();
  const { permission } = useEnablePush();

  if (useSubscriptionState() === 'lapsed') {
    return (
      <Notice
        tone="warning"
        icon="pause-circle-outline"
        title={t('lapsed.title')}
        message={t('lapsed.message')}
      >
        <Button
          label={t('billing:subscription.renew')}
          variant="text"
          isCompact
          onPress={() => navigation.navigate('Paywall')}
        />
      </Notice>
    );
  }
  if (!hasWatches || permission === undefined || permission === 'granted') return null;
  return (
    <Notice icon="bell-off-outline" message={t('pushDisabled')}>
      <PushPermissionButton isCompact />
    </Notice>
  );
}
