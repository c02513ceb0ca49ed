import { useTranslation } from 'react-i18next';

import { ParcelRow } from '../components/parcel/ParcelRow';
import { AddPhotoCard } from '../components/photo/AddPhotoCard';
import { PhotoGrid } from '../components/photo/PhotoGrid';
import { RefreshNotice } from '../components/request/RefreshNotice';
import { RequestCard } from '../components/request/RequestCard';
import {
  BackButton,
  Button,
  Card,
  EmptyState,
  Header,
  ListSkeleton,
  Notice,
  Screen,
} from '../components/ui';
import { hasBeenSent } from '../domain/requestTracking';
import { useParcelRequest } from '../hooks/useParcelRequest';
import { useStartRequest } from '../hooks/useStartRequest';
import type { ScreenProps } from '../navigation/types';
import { useParcel } from '../services/parcels';
import { useParcelPhotos } from '../stores/replyPhotos';

export function RepliesScreen({ route }: ScreenProps<'Replies'>) {
  const { parcelId } = route.params;
  const { t } = useTranslation('photos');
  const { data: parcel } = useParcel(parcelId);
  const { request, isSearching, error, refetch } = useParcelRequest(parcelId);
  const startRequest = useStartRequest();
  const photos = useParcelPhotos(parcelId);
  const progress = request && hasBeenSent(request) ? 'sent' : 'unsent';
  const header = <Header title={t('replies.title')} left={<BackButton />} />;

  if (photos.length === 0 && isSearching) {
    return (
      <Screen header={header}>
        <ListSkeleton rowCount={2} />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      {request ? (
        <RequestCard request={request} />
      ) : (
        <RefreshNotice hasFailed={!!error} onRetry={refetch} />
      )}
      {!request && parcel && (
        <Card isPadded={false}>
          <ParcelRow parcel={parcel} subtitle={parcel.departmentName} />
        </Card>
      )}
      {photos.length > 0 ? (
        <PhotoGrid photos={photos} />
      ) : (
        <EmptyState
          icon="camera-outline"
          title={t('replies.empty')}
          message={t(`replies.emptyHints.${request ? progress : 'none'}`)}
        >
          {!request && parcel && (
            <Button label={t('replies.request')} onPress={() => startRequest(parcel)} />
          )}
        </EmptyState>
      )}
      {request && progress === 'sent' && (
        <AddPhotoCard requestId={request.id} parcelId={parcelId} />
      )}
      {photos.length > 0 && (
        <Notice tone="neutral" icon="cellphone-lock" message={t('replies.privacy')} />
      )}
    </Screen>
  );
}
