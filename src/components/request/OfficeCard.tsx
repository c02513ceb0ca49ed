import { useTranslation } from 'react-i18next';

import type { Request } from '../../domain/api.gen';
import { Card, Divider, ListRow } from '../ui';
import { useOpenLink } from './useOpenLink';

export function OfficeCard({ request: { office, channel } }: { request: Request }) {
  const { t } = useTranslation('requests');
  const openLink = useOpenLink();
  const phone = office?.phone;
  const lines = [t(`office.${channel}`), office?.postalAddress.replaceAll('\n', ', ')];
  return (
    <Card isPadded={false}>
      <ListRow
        icon="bank-outline"
        title={office?.name ?? t('office.unknown')}
        subtitle={lines.filter(Boolean).join('\n')}
      />
      {phone ? (
        <>
          <Divider isInset />
          <ListRow
            icon="phone-outline"
            title={t('office.call', { phone })}
            onPress={() => openLink(`tel:${phone.replace(/[^\d+]/g, '')}`)}
          />
        </>
      ) : null}
    </Card>
  );
}
