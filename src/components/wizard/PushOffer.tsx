import { useTranslation } from 'react-i18next';

import { useEnablePush } from '../../hooks/usePush';
import { Button, Notice } from '../ui';

/** Renders only while the system can show its permission prompt. */
export function PushOffer() {
  const { t } = useTranslation('wizard');
  const { permission, enablePush } = useEnablePush();
  if (permission !== 'undetermined' && permission !== 'denied') return null;
  return (
    <Notice icon="bell-outline" message={t('submitted.pushMessage')}>
      <Button label={t('submitted.enablePush')} variant="text" isCompact onPress={enablePush} />
    </Notice>
  );
}
