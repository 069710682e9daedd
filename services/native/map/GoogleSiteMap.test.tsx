import { fireEvent, render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';
import MapView, { Circle, Marker, Polyline } from 'react-native-maps';

import type { SiteMapProps } from '@/services/appServices';

import { GoogleSiteMap } from './GoogleSiteMap';

const mockMapHandle = { animateCamera: jest.fn() };
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  function MockMapView({ ref, children }: { ref: unknown; children: unknown }) {
    useImperativeHandle(ref, () => mockMapHandle);
    return children;
  }
  return {
    __esModule: true,
    default: MockMapView,
    Circle: 'Circle',
    Marker: 'Marker',
    Polyline: 'Polyline',
    PROVIDER_GOOGLE: 'google',
  };
});
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('../buildSettings');

const site = { lat: 40.29, lng: -76.79 };
const workerPosition = { lat: 40.27, lng: -76.82, headingDegrees: 70 };
const points = [workerPosition, site];

function renderMap(props: Partial<SiteMapProps> = {}, hasGoogleMapsKey = true) {
  jest.requireMock('../buildSettings').getBuildSettings.mockReturnValue({ hasGoogleMapsKey });
  render(
    <GoogleSiteMap
      site={site}
      siteIcon="flash"
      cameraMode="overview"
      accessibilityLabel="Map"
      {...props}
    />,
  );
  fireEvent(screen.getByLabelText('Map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 844 } },
  });
}

function getMapView() {
  return screen.UNSAFE_getByType(MapView);
}

beforeEach(() => mockMapHandle.animateCamera.mockClear());

it('uses Google as the provider', () => {
  renderMap();

  expect(getMapView().props.provider).toBe('google');
});

it('mounts no native map in a build without a key', () => {
  renderMap({}, false);

  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
});

it('marks the worker, with the heading, and the site', () => {
  renderMap({ workerPosition });

  expect(screen.UNSAFE_getAllByType(Marker).map((marker) => marker.props)).toMatchObject([
    { coordinate: { latitude: 40.27, longitude: -76.82 }, rotation: 70 },
    { coordinate: { latitude: 40.29, longitude: -76.79 } },
  ]);
});

it('draws the approximate area at its radius', () => {
  renderMap({ areaRadiusMeters: 400 });

  expect(screen.UNSAFE_getByType(Circle).props.radius).toBe(400);
});

it('draws a road route as a solid line', () => {
  renderMap({ route: { points, isEstimate: false } });

  expect(screen.UNSAFE_getByType(Polyline).props.lineDashPattern).toBeUndefined();
});

it('dashes an estimated route, in meters on iOS and in pixels on Android', () => {
  renderMap({ cameraMode: 'follow', workerPosition, route: { points, isEstimate: true } });

  const dashLength = Platform.select({ ios: 15, android: 10 * PixelRatio.get() });
  expect(screen.UNSAFE_getByType(Polyline).props.lineDashPattern).toEqual([dashLength, dashLength]);
});

it('follows the worker at street level', () => {
  renderMap({ cameraMode: 'follow', workerPosition });

  fireEvent(getMapView(), 'mapReady');

  expect(mockMapHandle.animateCamera.mock.lastCall[0]).toMatchObject({
    center: { latitude: 40.27, longitude: -76.82 },
    zoom: expect.closeTo(16.3, 1),
  });
});

it('does not move the camera in free mode', () => {
  renderMap({ cameraMode: 'free', workerPosition });

  fireEvent(getMapView(), 'mapReady');

  expect(mockMapHandle.animateCamera).not.toHaveBeenCalled();
});

it('pads the ready map by the insets', () => {
  renderMap({ insets: { top: 100, bottom: 300 } });

  fireEvent(getMapView(), 'mapReady');

  expect(getMapView().props.mapPadding).toEqual({ top: 100, bottom: 300, left: 0, right: 0 });
});

it.each([
  ['mapLoaded', 1],
  ['mapReady', 0],
])('after %s, has called onTilesLoaded %d times', (eventName, expectedCount) => {
  const onTilesLoaded = jest.fn();
  renderMap({ onTilesLoaded });

  fireEvent(getMapView(), eventName);

  expect(onTilesLoaded).toHaveBeenCalledTimes(expectedCount);
});

it('reports a drag', () => {
  const onPan = jest.fn();
  renderMap({ onPan });

  fireEvent(getMapView(), 'panDrag');

  expect(onPan).toHaveBeenCalled();
});

it('ignores touches without onPan', () => {
  renderMap();

  expect(screen.getByLabelText('Map')).toHaveProp('pointerEvents', 'none');
});
