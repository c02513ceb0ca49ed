import { useTranslation } from 'react-i18next';

import { useEnablePush } from '../../hooks/usePush';
import { Card, ListRow } from '../ui';

/** Renders only while the system can show its permission prompt. */
export function PushOffer({ benefit }: { benefit: 'delivery' | 'deadline' }) {
  const { t } = useTranslation('requests');
  const { canPrompt, enablePush } = useEnablePush();
  if (!canPrompt) return null;
  return (
    <Card isPadded={false}>
      <ListRow
        icon="bell-outline"
        title={t('push.enable')}
        subtitle={t(`push.${benefit}`)}
        onPress={() => void enablePush()}
      />
    </Card>
  );
}
