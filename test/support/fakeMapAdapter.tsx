import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { MapViewProps, TileStore } from '../../src/adapters/map/types';
import { FRANCE_CAMERA, type Camera } from '../../src/domain/camera';

export function createMemoryTileStore() {
  const files = new Map<string, { text: string; savedAt: number }>();
  async function writeText(name: string, text: string) {
    files.set(name, { text, savedAt: Date.now() });
    return text.length;
  }
  const store: TileStore = {
    listFiles: async () =>
      [...files].map(([name, { text, savedAt }]) => ({ name, byteCount: text.length, savedAt })),
    readText: async (name) => files.get(name)?.text,
    writeText,
    downloadFile: writeText,
    deleteFile: async (name) => void files.delete(name),
    deleteAllFiles: async () => files.clear(),
  };
  return { ...store, files };
}

/**
 * The map is a view with the test ID "map" that carries the props it was given, so a test taps
 * with `fireEvent.press(map, position)`. A camera move ends at once and is kept in `cameraMoves`.
 */
export function createFakeMapAdapter(initialCamera: Camera = FRANCE_CAMERA) {
  const cameraMoves: Camera[] = [];

  function MapView({ ref, ...props }: MapViewProps) {
    useImperativeHandle(ref, () => ({
      moveCamera(camera) {
        cameraMoves.push(camera);
        props.onCameraIdle(camera);
      },
    }));
    return <View testID="map" {...props} />;
  }

  return { MapView, tileStore: createMemoryTileStore(), initialCamera, cameraMoves };
}
