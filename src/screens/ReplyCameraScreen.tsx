import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../adapters';
import { CameraCapture } from '../components/photo/CameraCapture';
import { useAddPhotos } from '../components/photo/useAddPhotos';
import { useCameraPermission } from '../components/photo/useCameraPermission';
import { Button, EmptyState, Header, IconButton, Screen } from '../components/ui';
import { useCloseScreen } from '../hooks/useCloseScreen';
import type { ScreenProps } from '../navigation/types';
import { PaletteProvider } from '../theme';

export function ReplyCameraScreen({ route }: ScreenProps<'ReplyCamera'>) {
  const { t } = useTranslation(['photos', 'common']);
  const closeScreen = useCloseScreen();
  const { openSettings } = useAdapters();
  const { permission, isError, requestPermission } = useCameraPermission();
  const { addFromLibrary } = useAddPhotos(route.params);
  const [hasFailed, setHasFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isUnavailable = hasFailed || isError;
  const isGranted = permission === 'granted';

  async function pickFromLibrary() {
    if ((await addFromLibrary()) > 0) closeScreen();
  }

  const closeButton = <IconButton icon="close" label={t('common:close')} onPress={closeScreen} />;

  if (isUnavailable || (permission && !isGranted)) {
    const problem = isUnavailable ? 'unavailable' : permission === 'blocked' ? 'blocked' : 'denied';
    return (
      <Screen header={<Header title={t('camera.title')} left={closeButton} />}>
        <EmptyState
          icon="camera-off-outline"
          title={t(`camera.${problem}.title`)}
          message={t(`camera.${problem}.message`)}
        >
          {problem === 'denied' && <Button label={t('camera.allow')} onPress={requestPermission} />}
          {problem === 'blocked' && <Button label={t('camera.settings')} onPress={openSettings} />}
          <Button label={t('pick')} variant="secondary" onPress={pickFromLibrary} />
        </EmptyState>
      </Screen>
    );
  }

  const torchButton = isGranted && (
    <IconButton
      icon={isTorchOn ? 'flash' : 'flash-off'}
      label={t(isTorchOn ? 'camera.torchOff' : 'camera.torchOn')}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );
  return (
    <PaletteProvider name="dark">
      <Screen
        isScrollable={false}
        header={<Header title={t('camera.title')} left={closeButton} right={torchButton} />}
      >
        {isGranted && (
          <CameraCapture
            target={route.params}
            isTorchOn={isTorchOn}
            onPickFromLibrary={pickFromLibrary}
            onDone={closeScreen}
            onError={() => setHasFailed(true)}
          />
        )}
      </Screen>
    </PaletteProvider>
  );
}
