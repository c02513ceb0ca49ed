import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Request } from '../../domain/api.gen';
import { hasBeenSent } from '../../domain/requestTracking';
import { ReplySection } from '../photo/ReplySection';
import { Button, Card, ListRow, Notice } from '../ui';
import { DeadlineSection } from './DeadlineSection';
import { OfficeCard } from './OfficeCard';
import { PostalInstructions } from './PostalInstructions';
import { ReasonCard } from './ReasonCard';
import { RequestRow } from './RequestRow';
import { Timeline } from './Timeline';

type Props = { request: Request; undoButton: ReactNode; onOpenPdf: () => void };

/** The cards of Request Detail. What the user has to do comes before the timeline. */
export function RequestOverview({ request, undoButton, onOpenPdf }: Props) {
  const { t } = useTranslation('requests');
  const navigation = useNavigation();
  const { id, parcelId, status, deadline } = request;

  return (
    <>
      <Card isPadded={false} testID="request-status">
        <RequestRow request={request} />
      </Card>
      {status === 'failed' && (
        <Notice tone="danger" title={t('bounce.title')} message={t('bounce.message')} />
      )}
      {status === 'ready_to_post' && <PostalInstructions request={request} />}
      {(status === 'failed' || status === 'ready_to_post') && (
        <Button label={t('pdf.open')} icon="file-pdf-box" variant="secondary" onPress={onOpenPdf} />
      )}
      {deadline?.isOverdue && <DeadlineSection request={request} />}
      <Card>
        <Timeline request={request} />
        {undoButton}
      </Card>
      {!deadline?.isOverdue && <DeadlineSection request={request} />}
      <ReplySection requestId={id} parcelId={parcelId} canAdd={hasBeenSent(request)} />
      <OfficeCard request={request} />
      <ReasonCard request={request} />
      <Card isPadded={false}>
        <ListRow
          icon="map-outline"
          title={t('detail.showOnMap')}
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Map', params: { parcelId } }, { pop: true })
          }
        />
      </Card>
      <Notice tone="neutral" message={t('detail.ownerDate')} />
    </>
  );
}
