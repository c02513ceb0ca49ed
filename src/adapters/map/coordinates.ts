import type { Camera as NativeCamera, LatLng } from 'react-native-maps';

import type { Position } from '../../domain/api.gen';
import type { Camera } from '../../domain/camera';

export function toLatLng([longitude = 0, latitude = 0]: Position): LatLng {
  return { latitude, longitude };
}

export function fromLatLng({ longitude, latitude }: LatLng): Position {
  return [longitude, latitude];
}

export function toNativeCamera({ center, zoom }: Camera): NativeCamera {
  return { center: toLatLng(center), zoom, heading: 0, pitch: 0 };
}
