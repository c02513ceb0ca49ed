import { useReplyPhotoStore } from '../../stores/replyPhotos';
import { AddPhotoCard } from './AddPhotoCard';
import { PhotoGrid } from './PhotoGrid';
import type { PhotoTarget } from './useAddPhotos';

/** The photos of one request. */
export function ReplySection({ requestId, parcelId, canAdd }: PhotoTarget & { canAdd: boolean }) {
  const allPhotos = useReplyPhotoStore((state) => state.photos);
  const photos = allPhotos.filter((photo) => photo.requestId === requestId);
  return (
    <>
      {photos.length > 0 && <PhotoGrid photos={photos} />}
      {canAdd && <AddPhotoCard requestId={requestId} parcelId={parcelId} />}
    </>
  );
}
