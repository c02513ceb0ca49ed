import { useTranslation } from 'react-i18next';

import type { Request } from '../../domain/api.gen';
import { Card, SectionTitle, Text } from '../ui';

export function ReasonCard({ request: { reason, reasonText, lotNumbers } }: { request: Request }) {
  const { t } = useTranslation(['requests', 'wizard']);
  return (
    <Card>
      <SectionTitle title={`${t('detail.reason')} · ${t(`wizard:reasons.${reason}`)}`} />
      <Text>{reasonText}</Text>
      {lotNumbers ? (
        <Text variant="caption" color="secondary">
          {t('detail.lots', { lotNumbers })}
        </Text>
      ) : null}
    </Card>
  );
}
