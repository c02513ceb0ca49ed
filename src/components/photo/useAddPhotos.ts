import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../adapters';
import { useReplyPhotoStore, type ReplyPhoto } from '../../stores/replyPhotos';
import { showSnackbar } from '../../stores/snackbar';

export type PhotoTarget = Pick<ReplyPhoto, 'requestId' | 'parcelId'>;

/** Both functions report their failures to the user, and resolve to the number of photos stored. */
export function useAddPhotos({ requestId, parcelId }: PhotoTarget) {
  const { t } = useTranslation('photos');
  const { photos, haptics } = useAdapters();
  const addPhoto = useReplyPhotoStore((state) => state.addPhoto);
  const reportFailure = () => showSnackbar(t('saveFailed'));

  async function addPhotos(getTemporaryUris: () => Promise<string[]>): Promise<number> {
    let storedCount = 0;
    const uris = await getTemporaryUris().catch(reportFailure);
    // One at a time: it keeps the page order, and a decoded photo takes tens of megabytes.
    for (const uri of uris ?? []) {
      const fileName = await photos.store(uri).catch(reportFailure);
      if (!fileName) continue;
      const takenAt = new Date().toISOString();
      addPhoto({ id: randomUUID(), requestId, parcelId, fileName, takenAt });
      storedCount++;
    }
    if (storedCount > 0) haptics.playSuccess();
    return storedCount;
  }

  return {
    addFromLibrary: () => addPhotos(photos.pickFromLibrary),
    addFromCamera: (takePicture: () => Promise<string>) =>
      addPhotos(async () => [await takePicture()]),
  };
}
