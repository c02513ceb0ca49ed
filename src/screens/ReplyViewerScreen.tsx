import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoPager } from '../components/photo/PhotoPager';
import { ConfirmDialog, Header, IconButton, Screen } from '../components/ui';
import { useCloseScreen } from '../hooks/useCloseScreen';
import type { ScreenProps } from '../navigation/types';
import { useDeleteReplyPhoto, useParcelPhotos } from '../stores/replyPhotos';
import { showSnackbar } from '../stores/snackbar';
import { PaletteProvider } from '../theme';

export function ReplyViewerScreen({ route }: ScreenProps<'ReplyViewer'>) {
  const { parcelId, photoId } = route.params;
  const { t } = useTranslation(['photos', 'common']);
  const closeScreen = useCloseScreen();
  const deletePhoto = useDeleteReplyPhoto();
  const photos = useParcelPhotos(parcelId);
  const [scrollIndex, setScrollIndex] = useState(photos.findIndex(({ id }) => id === photoId));
  const [isConfirming, setIsConfirming] = useState(false);
  // Deleting the last photo, or overscrolling, puts `scrollIndex` out of range.
  const index = Math.max(0, Math.min(scrollIndex, photos.length - 1));
  const photo = photos[index];

  async function confirmDeletion() {
    setIsConfirming(false);
    if (!photo) return;
    try {
      await deletePhoto(photo);
      showSnackbar(t('viewer.deleted'));
      if (photos.length === 1) closeScreen();
    } catch {
      showSnackbar(t('viewer.deleteFailed'));
    }
  }

  const header = (
    <Header
      title={photo ? t('viewer.title', { number: index + 1, total: photos.length }) : ''}
      left={<IconButton icon="close" label={t('common:close')} onPress={closeScreen} />}
      right={
        <IconButton
          icon="trash-can-outline"
          label={t('viewer.delete')}
          onPress={() => setIsConfirming(true)}
        />
      }
    />
  );
  return (
    <>
      <PaletteProvider name="dark">
        <Screen isScrollable={false} header={header}>
          {/* The key resets the scroll offset and the zoom after a deletion. */}
          {photo && (
            <PhotoPager
              key={photos.length}
              photos={photos}
              index={index}
              onIndexChange={setScrollIndex}
            />
          )}
        </Screen>
      </PaletteProvider>
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('viewer.deleteTitle')}
        message={t('viewer.deleteMessage')}
        confirmLabel={t('viewer.confirmDelete')}
        isDestructive
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
