import type { ComponentType, Ref } from 'react';

import type { Parcel, Position } from '../../domain/api.gen';
import type { Camera } from '../../domain/camera';

export type BaseLayer = 'street' | 'aerial';

export interface MapViewHandle {
  /** A `durationMs` of 0 moves the camera without animation. */
  moveCamera(camera: Camera, durationMs: number): void;
}

export interface MapViewProps {
  ref: Ref<MapViewHandle>;
  initialCamera: Camera;
  baseLayer: BaseLayer;
  /** Draws the base layer from the tile store instead of the network. */
  isOffline: boolean;
  parcels: Parcel[];
  /** The parcels whose number is drawn. */
  labelledParcels: Parcel[];
  selectedParcel?: Parcel;
  /** The address that was searched for, or the user's position. */
  markerPosition?: Position;
  onPress(position: Position): void;
  onCameraIdle(camera: Camera): void;
}

export interface TileFile {
  name: string;
  byteCount: number;
  /** Milliseconds since the epoch. */
  savedAt: number;
}

/** Tile files by name. A file is either absent or complete. */
export interface TileStore {
  listFiles(): Promise<TileFile[]>;
  readText(name: string): Promise<string | undefined>;
  /** Resolves to the file's size in bytes. */
  writeText(name: string, text: string): Promise<number>;
  /** Resolves to the file's size in bytes. */
  downloadFile(name: string, url: string): Promise<number>;
  deleteFile(name: string): Promise<void>;
}

export interface MapAdapter {
  /** Draws and reports. Selection, camera and tile logic belong to the caller. */
  MapView: ComponentType<MapViewProps>;
  tileStore: TileStore;
  /** The camera of the first launch. */
  initialCamera: Camera;
}
