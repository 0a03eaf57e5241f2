import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Image, TurboModuleRegistry } from 'react-native';

import { getCameraFit } from '@/domain/map/style/mapCamera';
import { buildOverlayLayers } from '@/domain/map/style/overlayLayers';
import { MapLibreMapView } from '@/services/map/MapLibreMapView';
import { prepareBasemapFiles } from '@/services/map/prepareBasemapFiles';

// The library's JavaScript runs unchanged; only its native modules are replaced.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const mapLibreModule = {
    addUrlTransform: jest.fn(),
    setStop: jest.fn(),
    onLog: () => ({ remove: jest.fn() }),
  };
  return {
    ...registry,
    getEnforcing: (name) =>
      name.startsWith('MLRN') ? mapLibreModule : registry.getEnforcing(name),
  };
});
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({ findNodeHandle: () => 1 }));
jest.mock('@/services/map/prepareBasemapFiles');

const { addUrlTransform } = TurboModuleRegistry.getEnforcing('MLRNTransformRequestModule');
const { setStop } = TurboModuleRegistry.getEnforcing('MLRNCameraModule');

const WARSAW = { lat: 52.23, lon: 21.012 };
const DEFAULT_PROPS = {
  colorScheme: 'light',
  cameraTarget: { center: WARSAW, radiusMeters: 5000 },
  contentInsets: { top: 47, bottom: 400 },
  userPosition: WARSAW,
  machines: [
    { osmId: 'node/1', kind: 'machine', lat: 52.24, lon: 21.02 },
    { osmId: 'way/2', kind: 'store', lat: 52.241, lon: 21.023 },
  ],
  selectedOsmId: null,
  onMarkerPress: jest.fn(),
  onLoadError: jest.fn(),
};

function getNativeView(componentName) {
  return screen.UNSAFE_getByType(componentName);
}

function emitNativeEvent(componentName, handlerName, nativeEvent = null) {
  act(() => getNativeView(componentName).props[handlerName]({ nativeEvent }));
}

async function renderMap() {
  render(<MapLibreMapView {...DEFAULT_PROPS} />);
  fireEvent(await screen.findByTestId('machine-map-view'), 'layout');
}

async function renderLoadedMap() {
  await renderMap();
  emitNativeEvent('MLRNMapView', 'onDidFinishLoadingStyle');
  setStop.mockClear();
}

function updateProps(props) {
  screen.rerender(<MapLibreMapView {...DEFAULT_PROPS} {...props} />);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Image, 'resolveAssetSource').mockReturnValue({ uri: 'marker.png', scale: 1 });
  prepareBasemapFiles.mockResolvedValue({
    archiveUri: 'file:///cache/poland.pmtiles',
    glyphDirectoryUri: 'file:///cache/glyphs/',
  });
});

test('rewrites remote URLs before the native view exists', async () => {
  render(<MapLibreMapView {...DEFAULT_PROPS} />);
  const [, , pattern, replacement] = addUrlTransform.mock.lastCall;

  expect(screen.toJSON()).toBeNull();
  expect('https://example.com/style.json'.replace(new RegExp(pattern), replacement)).toBe(
    'offline://example.com/style.json',
  );
  await screen.findByTestId('machine-map-view');
});

test('reads the tiles from the local archive', async () => {
  await renderMap();

  const { sources } = JSON.parse(getNativeView('MLRNMapView').props.mapStyle);
  expect(sources.basemap.url).toBe('pmtiles://file:///cache/poland.pmtiles');
});

test('adds the overlay layers in drawing order', async () => {
  await renderMap();

  expect(screen.UNSAFE_getAllByType('MLRNLayer').map((layer) => layer.props.id)).toEqual(
    buildOverlayLayers('light').map((layer) => layer.id),
  );
});

test('registers the image that the selected marker refers to', async () => {
  await renderLoadedMap();

  updateProps({ selectedOsmId: 'way/2' });

  const { features } = JSON.parse(getNativeView('MLRNGeoJSONSource').props.data);
  expect(features.at(-1).properties).toEqual({ osmId: 'way/2', kind: 'selected-store' });
  expect(getNativeView('MLRNImages').props.images).toHaveProperty('selected-store');
});

test('starts with the camera on the target', async () => {
  await renderMap();

  expect(getNativeView('MLRNCamera').props.initialViewState).toEqual(
    getCameraFit(DEFAULT_PROPS.cameraTarget, DEFAULT_PROPS.contentInsets),
  );
});

test('defers a camera move until the style has loaded', async () => {
  const cameraTarget = { center: { lat: 50.06, lon: 19.94 }, radiusMeters: 1500 };
  await renderMap();

  updateProps({ cameraTarget });
  expect(setStop).not.toHaveBeenCalled();
  emitNativeEvent('MLRNMapView', 'onDidFinishLoadingStyle');

  expect(setStop.mock.lastCall[1]).toMatchObject(
    getCameraFit(cameraTarget, DEFAULT_PROPS.contentInsets),
  );
});

test('moves the camera to a new target that equals the previous one', async () => {
  await renderLoadedMap();

  updateProps({ cameraTarget: { ...DEFAULT_PROPS.cameraTarget } });

  expect(setStop).toHaveBeenCalledTimes(1);
});

test('keeps the camera when other props change', async () => {
  await renderLoadedMap();

  updateProps({ selectedOsmId: 'node/1', contentInsets: { top: 47, bottom: 100 } });

  expect(setStop).not.toHaveBeenCalled();
});

test('selects the nearest of the markers that a press hits', async () => {
  await renderLoadedMap();

  emitNativeEvent('MLRNGeoJSONSource', 'onPress', {
    lngLat: [21.0225, 52.241],
    features: [{ properties: { osmId: 'node/1' } }, { properties: { osmId: 'way/2' } }],
  });

  expect(DEFAULT_PROPS.onMarkerPress.mock.calls).toEqual([['way/2']]);
});

test('ignores a press that hits only a distance ring', async () => {
  await renderLoadedMap();

  emitNativeEvent('MLRNGeoJSONSource', 'onPress', {
    lngLat: [21, 52.22],
    features: [{ properties: { kind: 'ring' } }],
  });

  expect(DEFAULT_PROPS.onMarkerPress).not.toHaveBeenCalled();
});

test('reports a failure of the native view', async () => {
  await renderMap();

  emitNativeEvent('MLRNMapView', 'onDidFailLoadingMap');

  expect(DEFAULT_PROPS.onLoadError).toHaveBeenCalledTimes(1);
});

test('reports a failure to prepare the basemap files', async () => {
  prepareBasemapFiles.mockRejectedValue(new Error('No space left on device'));

  render(<MapLibreMapView {...DEFAULT_PROPS} />);

  await waitFor(() => expect(DEFAULT_PROPS.onLoadError).toHaveBeenCalledTimes(1));
});
