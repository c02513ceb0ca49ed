import { useTranslation } from 'react-i18next';

import type { Request } from '../../domain/api.gen';
import { formatInlineAddress } from '../../domain/formatAddress';
import { useOpenLink } from '../../hooks/useOpenLink';
import { ListRow, RowsCard } from '../ui';

export function OfficeCard({ request: { office, channel } }: { request: Request }) {
  const { t } = useTranslation('requests');
  const openLink = useOpenLink();
  const phone = office?.phone;
  const lines = [t(`office.${channel}`), office && formatInlineAddress(office.postalAddress)];
  return (
    <RowsCard>
      <ListRow
        icon="bank-outline"
        title={office?.name ?? t('office.unknown')}
        subtitle={lines.filter(Boolean).join('\n')}
      />
      {phone ? (
        <ListRow
          icon="phone-outline"
          title={t('office.call', { phone })}
          onPress={() => openLink(`tel:${phone.replace(/[^\d+]/g, '')}`)}
        />
      ) : null}
    </RowsCard>
  );
}
