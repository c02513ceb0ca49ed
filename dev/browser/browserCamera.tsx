import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { Camera, CameraPreviewProps } from '../../src/adapters/camera/types';
import { createPermission } from './browserPermissions';
import { LETTER_PICTURE_URI } from './letterPicture';

function BrowserCameraPreview({ ref, isTorchOn, onReady, style }: CameraPreviewProps) {
  useImperativeHandle(ref, () => ({ takePicture: async () => LETTER_PICTURE_URI }));

  return (
    <View testID="camera-preview" style={style}>
      <img
        alt=""
        src={LETTER_PICTURE_URI}
        onLoad={onReady}
        style={{
          position: 'absolute',
          width: '100%',
          height: '100%',
          objectFit: 'cover',
          filter: isTorchOn ? 'none' : 'brightness(0.9)',
        }}
      />
    </View>
  );
}

export const browserCamera: Camera = {
  ...createPermission('camera'),
  Preview: BrowserCameraPreview,
};
