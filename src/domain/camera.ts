import type { Position } from './api.gen';

export interface Camera {
  center: Position;
  zoom: number;
}

export const FRANCE_CAMERA: Camera = { center: [2.4, 46.6], zoom: 5 };
