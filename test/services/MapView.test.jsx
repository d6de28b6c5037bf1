import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import { AccessibilityInfo, Image, Platform } from 'react-native';
import NativeMapView, { Circle, Marker } from 'react-native-maps';

import { getPinImage, getUserDotImage } from '../../assets/markerImages';
import MapMarker from '../../services/map/MapMarker';
import MapView from '../../services/map/MapView';
import { colors } from '../../theme';

// The library's JavaScript runs as it does on a phone. Only its native side is replaced.
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
jest.mock('react-native/Libraries/ReactNative/UIManager', () => ({
  __esModule: true,
  default: { hasViewManagerConfig: () => true, getViewManagerConfig: () => ({}) },
}));

const RAPID_CITY = { lat: 44.08, lon: -103.23, latDelta: 0.5, lonDelta: 1 };
const QUARTZSITE = { lat: 33.66, lon: -114.23, latDelta: 0.5, lonDelta: 1 };
const NATIVE_REGION = { latitude: 44, longitude: -103, latitudeDelta: 1, longitudeDelta: 2 };
const COORDINATE = { latitude: 44, longitude: -103 };

const setCamera = jest.spyOn(NativeMapView.prototype, 'setCamera').mockImplementation();
const animateCamera = jest.spyOn(NativeMapView.prototype, 'animateCamera').mockImplementation();

const getHostElement = (propName) =>
  screen.UNSAFE_root.find((node) => typeof node.type === 'string' && propName in node.props);
const getNativeMap = () => getHostElement('customMapStyleString');
const getContainer = () => screen.getByTestId('map', { includeHiddenElements: true });

function emitLayout(layout = { width: 400, height: 800 }) {
  act(() => getContainer().props.onLayout({ nativeEvent: { layout } }));
}

function emitMapEvent(name, nativeEvent) {
  act(() => getNativeMap().props[name]({ nativeEvent }));
}

function renderMap(props) {
  const ref = createRef();
  render(<MapView ref={ref} initialRegion={RAPID_CITY} {...props} />);
  return { moveTo: (region) => act(() => ref.current.moveTo(region)) };
}

function renderReadyMap(props) {
  const map = renderMap(props);
  emitLayout();
  emitMapEvent('onMapReady');
  setCamera.mockClear();
  return map;
}

function getCameraMatcher({ lat, lon }) {
  const center = { latitude: expect.closeTo(lat, 2), longitude: expect.closeTo(lon, 2) };
  return expect.objectContaining({ center });
}

beforeEach(() => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false);
});

describe('appearance', () => {
  test('uses the Google provider on both platforms', () => {
    renderReadyMap();

    expect(screen.UNSAFE_getByType(NativeMapView).props.provider).toBe('google');
  });

  test('labels towns in the secondary text color', () => {
    renderReadyMap();

    expect(JSON.parse(getNativeMap().props.customMapStyleString)).toContainEqual({
      featureType: 'administrative.locality',
      elementType: 'labels.text.fill',
      stylers: [{ color: colors.secondaryText }],
    });
  });

  test("passes the padding on, which keeps Google's logo clear of overlays", () => {
    renderReadyMap({ padding: { top: 120, bottom: 200 } });

    expect(getNativeMap().props.mapPadding).toEqual({ top: 120, bottom: 200, left: 0, right: 0 });
  });

  test('draws the circle in the accent color', () => {
    renderReadyMap({ circle: { lat: 44, lon: -103, radiusMeters: 2000 } });

    expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({
      center: COORDINATE,
      radius: 2000,
      strokeColor: colors.accent,
    });
  });

  test("draws the user's position as a dot", () => {
    renderReadyMap({ userPosition: { lat: 44, lon: -103 } });

    expect(screen.UNSAFE_getByType(Marker).props).toMatchObject({
      coordinate: COORDINATE,
      anchor: getUserDotImage().anchor,
      tappable: false,
    });
  });

  test('a static map takes no touches and is hidden from screen readers', () => {
    renderReadyMap({ isInteractive: false });

    expect(screen.queryByTestId('map')).toBeNull();
    expect(getContainer()).toHaveStyle({ pointerEvents: 'none' });
  });

  test('an interactive map enables scrolling, which keeps a form from taking its drags', () => {
    renderReadyMap();

    expect(getNativeMap().props.scrollEnabled).toBe(true);
  });
});

describe('camera', () => {
  test('reports the region inside the padding at the first layout', () => {
    const onRegionChange = jest.fn();
    renderMap({ onRegionChange, padding: { top: 400, bottom: 300 } });

    emitLayout();

    expect(onRegionChange.mock.calls).toEqual([
      [expect.objectContaining({ latDelta: expect.closeTo(0.5) }), { isGesture: false }],
    ]);
  });

  test('opens at a region that was requested while the screen was hidden', async () => {
    const { moveTo } = renderMap();
    emitLayout({ width: 0, height: 0 });
    await moveTo(QUARTZSITE);

    emitLayout();

    expect(getNativeMap().props.initialCamera).toEqual(getCameraMatcher(QUARTZSITE));
  });

  test('defers a move until the map is ready', async () => {
    const { moveTo } = renderMap();
    emitLayout();
    await moveTo(QUARTZSITE);

    emitMapEvent('onMapReady');

    expect(animateCamera).not.toHaveBeenCalled();
    expect(setCamera.mock.calls).toEqual([[getCameraMatcher(QUARTZSITE)]]);
  });

  test('animates a move', async () => {
    const { moveTo } = renderReadyMap();

    await moveTo(QUARTZSITE);

    expect(animateCamera).toHaveBeenCalledWith(getCameraMatcher(QUARTZSITE), { duration: 400 });
  });

  test('moves at once when motion is reduced', async () => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
    const { moveTo } = renderReadyMap();

    await moveTo(QUARTZSITE);

    expect(animateCamera).not.toHaveBeenCalled();
    expect(setCamera).toHaveBeenCalledWith(getCameraMatcher(QUARTZSITE));
  });

  test('repeats the last move when Android restores a hidden map', async () => {
    const { moveTo } = renderReadyMap();
    await moveTo(QUARTZSITE);

    emitMapEvent('onMapReady');

    expect(setCamera).toHaveBeenCalledWith(getCameraMatcher(QUARTZSITE));
  });

  test("keeps the user's pan when Android restores a hidden map", () => {
    renderReadyMap();
    emitMapEvent('onRegionChangeComplete', { region: NATIVE_REGION, isGesture: true });

    emitMapEvent('onMapReady');

    expect(setCamera).not.toHaveBeenCalled();
  });
});

describe('region changes', () => {
  const onRegionChange = jest.fn();

  beforeEach(() => {
    renderReadyMap({ onRegionChange });
  });

  test.each([
    ['a pan', true],
    ['a programmatic move', false],
  ])('reports %s with isGesture %s', (description, isGesture) => {
    emitMapEvent('onRegionChangeComplete', { region: NATIVE_REGION, isGesture });

    const expectedRegion = { lat: 44, lon: -103, latDelta: 1, lonDelta: 2 };
    expect(onRegionChange).toHaveBeenLastCalledWith(expectedRegion, { isGesture });
  });

  test('centering a pressed marker is not a gesture', () => {
    emitMapEvent('onMarkerPress', { coordinate: COORDINATE });
    emitMapEvent('onRegionChangeComplete', { region: NATIVE_REGION, isGesture: true });

    expect(onRegionChange).toHaveBeenLastCalledWith(expect.anything(), { isGesture: false });
  });

  test('a pan after a marker press is a gesture', () => {
    emitMapEvent('onMarkerPress', { coordinate: { latitude: 44.3, longitude: -103 } });
    emitMapEvent('onRegionChangeComplete', { region: NATIVE_REGION, isGesture: true });

    expect(onRegionChange).toHaveBeenLastCalledWith(expect.anything(), { isGesture: true });
  });

  test.each([
    ['Android', { longitude: -179, longitudeDelta: -356 }],
    ['iOS', { longitude: 181, longitudeDelta: 4 }],
  ])("normalizes %s's region across the antimeridian", (platformName, longitudes) => {
    emitMapEvent('onRegionChangeComplete', { region: { ...NATIVE_REGION, ...longitudes } });

    expect(onRegionChange.mock.lastCall[0]).toMatchObject({ lon: -179, lonDelta: 4 });
  });
});

describe('presses', () => {
  const onPress = jest.fn();

  beforeEach(() => {
    renderReadyMap({ onPress });
  });

  test.each(['onPress', 'onPoiClick'])('%s reports the position', (eventName) => {
    emitMapEvent(eventName, { coordinate: COORDINATE });

    expect(onPress).toHaveBeenCalledWith({ lat: 44, lon: -103 });
  });

  test("a marker's press does not reach onPress", () => {
    emitMapEvent('onPress', { action: 'marker-press', coordinate: COORDINATE });

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('MapMarker', () => {
  const image = getPinImage('high', false);

  function renderMarker(props) {
    renderReadyMap({ children: <MapMarker lat={44} lon={-103} image={image} {...props} /> });
    return getHostElement('draggable');
  }

  const getMarkerProps = () => screen.UNSAFE_getByType(Marker).props;

  if (Platform.OS === 'android') {
    test('passes a static image', () => {
      renderMarker();

      expect(getMarkerProps()).toMatchObject({ image: image.source, tracksViewChanges: false });
    });
  } else {
    test('draws the image as a child view of its size', () => {
      renderMarker();

      expect(screen.UNSAFE_getByType(Image).props).toMatchObject({
        source: image.source,
        style: { width: image.width, height: image.height },
      });
    });

    test('takes snapshots while the image loads', () => {
      renderMarker();

      expect(getMarkerProps().tracksViewChanges).toBe(true);
    });

    test('stops taking snapshots once the image has loaded', async () => {
      renderMarker();

      fireEvent(screen.UNSAFE_getByType(Image), 'load');

      await waitFor(() => expect(getMarkerProps().tracksViewChanges).toBe(false));
    });
  }

  test('reports a press', () => {
    const onPress = jest.fn();

    renderMarker({ onPress }).props.onPress({ nativeEvent: { action: 'marker-press' } });

    expect(onPress.mock.calls).toEqual([[]]);
  });

  test('is not draggable without onDragEnd', () => {
    expect(renderMarker().props.draggable).toBe(false);
  });

  test('reports where a drag ends', () => {
    const onDragEnd = jest.fn();
    const marker = renderMarker({ onDragEnd });

    fireEvent(marker, 'dragEnd', {
      nativeEvent: { coordinate: { latitude: 45, longitude: -104 } },
    });

    expect(marker.props.draggable).toBe(true);
    expect(onDragEnd).toHaveBeenCalledWith({ lat: 45, lon: -104 });
  });
});
