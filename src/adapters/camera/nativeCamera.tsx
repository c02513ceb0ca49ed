import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';

import { toPermissionState } from '../permission';
import type { Camera, CameraPreviewProps } from './types';

function NativeCameraPreview({ ref, isTorchOn, onReady, onError, style }: CameraPreviewProps) {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      const picture = await cameraRef.current?.takePictureAsync();
      if (!picture) throw new Error('takePicture was called while the camera is not mounted.');
      return picture.uri;
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
      style={style}
    />
  );
}

export const nativeCamera: Camera = {
  getPermission: async () => toPermissionState(await ExpoCamera.getCameraPermissionsAsync()),
  requestPermission: async () =>
    toPermissionState(await ExpoCamera.requestCameraPermissionsAsync()),
  Preview: NativeCameraPreview,
};
