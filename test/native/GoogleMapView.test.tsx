import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';

import { GoogleMapView } from '../../src/adapters/map/GoogleMapView';
import type { MapViewHandle, MapViewProps } from '../../src/adapters/map/types';
import { BORDEAUX, createRing, createSquareParcel } from '../support/parcelFixtures';
import { nativeMap } from '../support/reactNativeMapsMock';

jest.mock('react-native-maps', () => jest.requireActual('../support/reactNativeMapsMock'));

const CAMERA = { center: BORDEAUX, zoom: 18 };
const NATIVE_CAMERA = { center: { longitude: -0.5792, latitude: 44.8378 }, zoom: 18 };
const parcel = createSquareParcel('33063000AB0123');

function mountMap(overrides: Partial<MapViewProps> = {}) {
  const props = {
    initialCamera: CAMERA,
    bottomPadding: 50,
    coveredHeight: 0,
    hasCadastreTiles: false,
    baseLayer: 'street' as const,
    isOffline: false,
    parcels: [],
    onPress: jest.fn(),
    onCameraMoveStart: jest.fn(),
    onCameraIdle: jest.fn(),
    ...overrides,
    ref: createRef<MapViewHandle>(),
  };
  render(<GoogleMapView {...props} />);
  return props;
}

const getMap = () => screen.getByTestId('native-map');

function renderMap(overrides: Partial<MapViewProps> = {}) {
  const props = mountMap(overrides);
  fireEvent(getMap(), 'mapReady');
  return props;
}

const getPolygons = () => screen.getAllByTestId('polygon').map(({ props }) => props);
const getTemplates = () =>
  screen.getAllByTestId('tile-layer').map(({ props }) => props.urlTemplate);

beforeEach(() => jest.clearAllMocks());

test('uses the Google provider', () => {
  renderMap();

  expect(getMap()).toHaveProp('provider', 'google');
});

describe('polygons', () => {
  test('draws each part of a parcel with its own holes', () => {
    const coordinates = [
      [createRing([0, 45], 2), createRing([0, 45], 1)],
      [createRing([4, 45], 2)],
    ];
    renderMap({ parcels: [{ ...parcel, geometry: { type: 'MultiPolygon', coordinates } }] });

    const [first, second] = getPolygons();
    expect(first.coordinates[0]).toEqual({ longitude: -1, latitude: 44 });
    expect(first.holes[0][0]).toEqual({ longitude: -0.5, latitude: 44.5 });
    expect(second.holes).toEqual([]);
  });

  test('draws the selected parcel above the outlines', () => {
    renderMap({ parcels: [parcel], selectedParcel: parcel });

    const [outline, highlight] = getPolygons();
    expect(highlight.zIndex).toBeGreaterThan(outline.zIndex);
    expect(highlight.strokeWidth).toBeGreaterThan(outline.strokeWidth);
  });

  test('lets a tap pass through to the map', () => {
    renderMap({ parcels: [parcel] });

    expect(getPolygons()[0].tappable).toBe(false);
  });
});

test('reports a tap as longitude, then latitude', () => {
  const { onPress } = renderMap();

  fireEvent.press(getMap(), { nativeEvent: { coordinate: NATIVE_CAMERA.center } });

  expect(onPress).toHaveBeenCalledWith(BORDEAUX);
});

test('reports a tap on the marker once, although it bubbles to the map', () => {
  const { onPress } = renderMap({ markerPosition: BORDEAUX });
  const event = { nativeEvent: { coordinate: NATIVE_CAMERA.center } };

  screen.getByTestId('marker').props.onPress?.(event);
  fireEvent.press(getMap(), event);

  expect(onPress.mock.calls).toEqual([[BORDEAUX]]);
});

describe('camera', () => {
  test('reports the camera when the map stops', async () => {
    const { onCameraIdle } = renderMap();
    nativeMap.getCamera.mockResolvedValue(NATIVE_CAMERA);

    fireEvent(getMap(), 'regionChangeComplete');

    await waitFor(() => expect(onCameraIdle).toHaveBeenCalledWith(CAMERA));
  });

  test('animates a move', () => {
    const { ref } = renderMap();

    ref.current.moveCamera(CAMERA, 400);

    expect(nativeMap.animateCamera).toHaveBeenCalledWith(expect.objectContaining(NATIVE_CAMERA), {
      duration: 400,
    });
  });

  test('holds a move until the map is ready', () => {
    const { ref } = mountMap();

    ref.current.moveCamera(CAMERA, 400);
    expect(nativeMap.animateCamera).not.toHaveBeenCalled();
    fireEvent(getMap(), 'mapReady');

    expect(nativeMap.setCamera).toHaveBeenCalledWith(expect.objectContaining(NATIVE_CAMERA));
  });

  test('repeats an unfinished move when the native map is recreated', () => {
    const { ref } = renderMap();
    ref.current.moveCamera(CAMERA, 400);

    fireEvent(getMap(), 'mapReady');

    expect(nativeMap.setCamera).toHaveBeenCalledWith(expect.objectContaining(NATIVE_CAMERA));
  });

  test('does not repeat a finished move when the native map is recreated', () => {
    const { ref } = renderMap();
    ref.current.moveCamera(CAMERA, 400);
    fireEvent(getMap(), 'regionChangeComplete');

    fireEvent(getMap(), 'mapReady');

    expect(nativeMap.setCamera).not.toHaveBeenCalled();
  });
});

describe("the padding that lifts Google's logo above a sheet", () => {
  test('is also added at the top, which keeps the centre in place', () => {
    renderMap({ coveredHeight: 200 });

    act(() => jest.runOnlyPendingTimers());

    expect(getMap().props.mapPadding).toMatchObject({ top: 200, bottom: 250 });
  });

  test('is not applied while the camera moves', () => {
    renderMap({ coveredHeight: 200 });

    fireEvent(getMap(), 'regionChangeStart');
    act(() => jest.runOnlyPendingTimers());

    expect(getMap().props.mapPadding).toMatchObject({ top: 0, bottom: 50 });
  });
});

describe('tile layers', () => {
  test("keeps Google's tiles until the map is ready, even offline", () => {
    mountMap({ isOffline: true });

    expect(getMap()).toHaveProp('mapType', 'standard');
  });

  test("shows Google's streets under IGN's cadastre online", () => {
    renderMap({ hasCadastreTiles: true });

    expect(getMap()).toHaveProp('mapType', 'standard');
    expect(getTemplates()).toEqual([expect.stringContaining('LAYER=CADASTRALPARCELS')]);
  });

  test("replaces Google's map with IGN's orthophotos in aerial view", () => {
    renderMap({ baseLayer: 'aerial' });

    expect(getMap()).toHaveProp('mapType', 'none');
    expect(getTemplates()).toContainEqual(expect.stringContaining('LAYER=ORTHOIMAGERY'));
  });

  test.each([
    ['street', /^file:\/\/.*\/tiles\/street-{z}-{x}-{y}\.png$/],
    ['aerial', /^file:\/\/.*\/tiles\/aerial-{z}-{x}-{y}\.jpg$/],
  ] as const)('shows only the stored %s tiles offline', (baseLayer, expectedTemplate) => {
    renderMap({ baseLayer, isOffline: true });

    expect(getMap()).toHaveProp('mapType', 'none');
    expect(getTemplates()).toEqual([expect.stringMatching(expectedTemplate)]);
  });
});
