import { create } from 'zustand';

import type { Parcel, Position } from '../domain/api.gen';
import { ADDRESS_ZOOM, type Bounds, type Camera } from '../domain/camera';
import { getParcelsBounds } from '../domain/parcelIndex';

/** Why one tap, address or reference has several parcels. */
export type ChoiceReason = 'overlap' | 'prefix' | 'nearest';

/** `frame` centres and zooms. `reveal` moves only as far as the sheet requires. */
export type Framing = 'frame' | 'reveal';

type Selection =
  | { kind: 'parcel'; parcel: Parcel }
  | { kind: 'choice'; parcels: Parcel[]; reason: ChoiceReason }
  /** The last two wait for the server. */
  | { kind: 'idLookup'; id: string }
  | { kind: 'addressLookup'; position: Position };

export type CameraRequest = { kind: 'move'; camera: Camera } | { kind: Framing; bounds: Bounds };

type MapSelectionState = {
  selection?: Selection;
  markerPosition?: Position;
  /** The latest request. The map executes it as soon as it has been laid out. */
  cameraRequest?: CameraRequest;
};

/** What the map shows on top of the parcels. The search screen writes to it too. */
export const useMapSelectionStore = create<MapSelectionState>(() => ({}));
const { setState } = useMapSelectionStore;

export function selectIsSheetOpen({ selection }: MapSelectionState): boolean {
  return selection?.kind === 'parcel' || selection?.kind === 'choice';
}

export function showParcel(parcel: Parcel, framing: Framing) {
  setState({
    selection: { kind: 'parcel', parcel },
    cameraRequest: { kind: framing, bounds: getParcelsBounds([parcel]) },
  });
}

export function showChoice(parcels: Parcel[], reason: ChoiceReason, framing: Framing) {
  setState({
    selection: { kind: 'choice', parcels, reason },
    cameraRequest: { kind: framing, bounds: getParcelsBounds(parcels) },
  });
}

export function showArea(camera: Camera, markerPosition?: Position) {
  setState({ selection: undefined, markerPosition, cameraRequest: { kind: 'move', camera } });
}

export function lookUpAddress(position: Position) {
  showArea({ center: position, zoom: ADDRESS_ZOOM }, position);
  setState({ selection: { kind: 'addressLookup', position } });
}

export function lookUpParcelId(id: string) {
  setState({ selection: { kind: 'idLookup', id }, markerPosition: undefined });
}

export function clearSelection() {
  setState({ selection: undefined });
}

export function resetMapSelection() {
  setState({}, true);
}
