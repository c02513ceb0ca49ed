import { useTranslation } from 'react-i18next';

import type { Request } from '../../domain/api.gen';
import { ListRow, Notice, RowsCard } from '../ui';
import { EnvelopeCard } from './EnvelopeCard';

/** Two sibling cards: how to post the form, and where. */
export function PostalInstructions({ request }: { request: Request }) {
  const { t } = useTranslation('requests');
  return (
    <>
      <RowsCard>
        <ListRow
          icon="printer-outline"
          title={t('postal.print')}
          subtitle={t('postal.printHint')}
        />
        <ListRow icon="draw" title={t('postal.sign')} subtitle={t('postal.signHint')} />
        <ListRow icon="email-outline" title={t('postal.post')} subtitle={t('postal.postHint')} />
      </RowsCard>
      {request.office ? (
        <EnvelopeCard office={request.office} />
      ) : (
        <Notice
          tone="warning"
          icon="map-marker-question-outline"
          title={t('postal.noOfficeTitle')}
          message={t('postal.noOffice', { commune: request.parcel.communeName })}
        />
      )}
    </>
  );
}
