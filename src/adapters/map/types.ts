import type { ComponentType, Ref } from 'react';

import type { Parcel, Position } from '../../domain/api.gen';
import type { Camera } from '../../domain/camera';
import type { BaseLayer } from '../../domain/tiles';

export interface MapViewHandle {
  /** A `durationMs` of 0 moves the camera without animation. */
  moveCamera(camera: Camera, durationMs: number): void;
}

export interface MapViewProps {
  ref: Ref<MapViewHandle>;
  initialCamera: Camera;
  /** The height, in dp, that an ad may cover. The camera is centred in the area above it. */
  bottomPadding: number;
  /** The height, in dp, that an open sheet hides above `bottomPadding`. It moves no camera. */
  coveredHeight: number;
  baseLayer: BaseLayer;
  /** Draws IGN's picture of the cadastre over the base layer. */
  hasCadastreTiles: boolean;
  /** Draws the base layer from the tile store instead of the network. */
  isOffline: boolean;
  parcels: Parcel[];
  /** The parcels that the user is asked to choose among. */
  candidateParcels?: Parcel[];
  selectedParcel?: Parcel;
  /** The address that was searched for, or the user's position. */
  markerPosition?: Position;
  onPress(position: Position): void;
  onCameraMoveStart(): void;
  onCameraIdle(camera: Camera): void;
}

interface TileFile {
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
  deleteAllFiles(): Promise<void>;
}

export interface MapAdapter {
  /** Draws and reports. Selection, camera and tile logic belong to the caller. */
  MapView: ComponentType<MapViewProps>;
  tileStore: TileStore;
  /** The camera of the first launch. */
  initialCamera: Camera;
}
