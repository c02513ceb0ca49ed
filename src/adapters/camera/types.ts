import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { PermissionState } from '../permission';

export interface CameraHandle {
  /** Returns a temporary URI for `Photos.store`. Call it only after `onReady`. */
  takePicture(): Promise<string>;
}

export interface CameraPreviewProps {
  ref?: Ref<CameraHandle>;
  isTorchOn?: boolean;
  onReady?: () => void;
  /** The camera could not start. */
  onError?: () => void;
  style?: StyleProp<ViewStyle>;
}

export interface Camera {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** The back camera's preview, without controls. Mount it once permission is granted. */
  Preview: ComponentType<CameraPreviewProps>;
}
