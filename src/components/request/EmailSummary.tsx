import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Request } from '../../domain/api.gen';
import { useAccount } from '../../services/account';
import { ParcelRow } from '../parcel/ParcelRow';
import { Card, ListRow, RowsCard } from '../ui';
import { PushOffer } from './PushOffer';

/** The cards below the outcome of an emailed request. */
export function EmailSummary({ request }: { request: Request }) {
  const { t } = useTranslation(['wizard', 'requests']);
  const navigation = useNavigation();
  const email = useAccount().data?.email;
  const isReplyExpected = request.status !== 'failed';
  return (
    <>
      <Card isPadded={false}>
        <ParcelRow parcel={request.parcel} subtitle={request.office?.name} />
      </Card>
      <RowsCard>
        {isReplyExpected && (
          <ListRow
            icon="inbox-arrow-down-outline"
            title={t('submitted.replyTitle')}
            subtitle={t('submitted.replyMessage', { email })}
          />
        )}
        <ListRow
          icon="file-pdf-box"
          title={t('requests:pdf.open')}
          onPress={() =>
            navigation.navigate('RequestPdf', { requestId: request.id, document: 'form' })
          }
        />
      </RowsCard>
      {isReplyExpected && <PushOffer benefit="delivery" />}
    </>
  );
}
