import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAdapters } from '../../adapters';
import type { CameraHandle } from '../../adapters/camera/types';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePendingAction } from '../../hooks/usePendingAction';
import { colors, DISABLED_OPACITY, radius, spacing } from '../../theme';
import { Button, IconButton, Text, Touchable } from '../ui';
import { useAddPhotos, type PhotoTarget } from './useAddPhotos';

const SHUTTER_SIZE = 72;

type Props = {
  target: PhotoTarget;
  isTorchOn: boolean;
  onPickFromLibrary: () => Promise<void>;
  onDone: () => void;
  onError: () => void;
};

/** The preview and its controls. It stays open after a picture, since a reply has several pages. */
export function CameraCapture({ target, isTorchOn, onPickFromLibrary, onDone, onError }: Props) {
  const { t } = useTranslation('photos');
  const { camera } = useAdapters();
  const insets = useSafeAreaInsets();
  const cameraRef = useRef<CameraHandle>(null);
  const { addFromCamera } = useAddPhotos(target);
  const [isReady, setIsReady] = useState(false);
  const [photoCount, setPhotoCount] = useState(0);
  const { isPending, runAction: capturePhoto } = usePendingAction(async () => {
    if (!cameraRef.current) return;
    const storedCount = await addFromCamera(cameraRef.current.takePicture);
    setPhotoCount((count) => count + storedCount);
  });
  const hint = photoCount > 0 ? t('camera.saved', { count: photoCount }) : t('camera.hint');
  useAnnouncement(hint);

  return (
    <>
      <camera.Preview
        ref={cameraRef}
        isTorchOn={isTorchOn}
        onReady={() => setIsReady(true)}
        onError={onError}
        style={styles.preview}
      />
      <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.lg }]}>
        <Text variant="caption" color={photoCount > 0 ? 'success' : 'secondary'} isCentered>
          {hint}
        </Text>
        <View style={styles.controls}>
          <View style={styles.side}>
            <IconButton
              icon="image-multiple-outline"
              label={t('pick')}
              onPress={onPickFromLibrary}
            />
          </View>
          <Touchable
            aria-label={t('camera.capture')}
            aria-busy={isPending}
            disabled={!isReady || isPending}
            onPress={() => void capturePhoto()}
            style={[styles.shutter, !isReady && styles.disabled]}
          >
            <View style={styles.shutterDisc}>
              {isPending && <ActivityIndicator color={colors.navy} />}
            </View>
          </Touchable>
          <View style={styles.side}>
            {photoCount > 0 && <Button label={t('camera.done')} onPress={onDone} />}
          </View>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, backgroundColor: colors.black },
  panel: { gap: spacing.md, paddingTop: spacing.md, paddingHorizontal: spacing.lg },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  side: { flex: 1, alignItems: 'center' },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.white,
  },
  shutterDisc: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.white,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
