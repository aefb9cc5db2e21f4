import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { createRef } from 'react';
import { Platform, Text } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';
import { Circle as RingSegment } from 'react-native-svg';

import '@/i18n/i18n';

import { DeviceMap } from '../DeviceMap';
import type { MapHandle, MapMarker, MapProps } from '../types';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));

const SITE = { id: 'site', lat: 41.8, lng: -88, radiusM: 2000, color: '#0F766E', label: 'Quarry' };

function createMarker(id: string, overrides: Partial<MapMarker> = {}): MapMarker {
  const content = <Text>{id}</Text>;
  return { id, lat: 41.8, lng: -88, content, accessibilityLabel: id, ...overrides };
}

function createElement(props: Partial<MapProps>) {
  return <DeviceMap accessibilityLabel="Map" initialPoints={[SITE]} {...props} />;
}

function renderMap(props: Partial<MapProps> = {}) {
  render(createElement(props));
  fireEvent(screen.getByLabelText('Map'), 'mapReady');
}

function setPhone(os: 'android' | 'ios', hasKey: boolean) {
  jest.replaceProperty(Platform, 'OS', os);
  Constants.expoConfig!.extra = { hasGoogleMapsKey: { [os]: hasKey } };
}

beforeEach(() => {
  jest.useFakeTimers();
  setPhone('android', true);
});
afterEach(() => jest.restoreAllMocks());

test.each([
  ['android', true, 'google'],
  ['ios', true, 'google'],
  ['ios', false, undefined],
] as const)('%s with key %s uses the provider %s', (os, hasKey, provider) => {
  setPhone(os, hasKey);
  render(createElement({}));
  expect(screen.UNSAFE_getByType(MapView).props.provider).toBe(provider);
});

test('Android without a key mounts no map and reports it', () => {
  setPhone('android', false);
  const onUnavailable = jest.fn();
  render(createElement({ onUnavailable }));
  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
  expect(onUnavailable).toHaveBeenCalled();
});

test('a site is drawn with its radius and label', () => {
  renderMap({ circles: [SITE] });
  expect(screen.UNSAFE_getByType(Circle).props.radius).toBe(2000);
  expect(screen.getByText('Quarry')).toBeOnTheScreen();
});

test('only the markers that ask for it are clustered', () => {
  const clustered = ['a', 'b'].map((id) => createMarker(id, { clusterColor: 'teal' }));
  renderMap({ circles: [SITE], markers: [...clustered, createMarker('selected')] });
  const labels = screen.UNSAFE_getAllByType(Marker).map(({ props }) => props.accessibilityLabel);
  expect(labels).toEqual(['2 trucks here. Zoom in', 'Quarry', 'selected']);
});

test('a cluster’s ring has the colors of its markers', () => {
  renderMap({
    markers: ['blue', 'teal'].map((color) => createMarker(color, { clusterColor: color })),
  });
  expect(screen.UNSAFE_getAllByType(RingSegment).map(({ props }) => props.stroke)).toEqual([
    'blue',
    'teal',
  ]);
});

test('the region that a tapped cluster opens separates its markers', () => {
  const animateToRegion = jest.spyOn(MapView.prototype, 'animateToRegion').mockImplementation();
  renderMap({ markers: ['a', 'b'].map((id) => createMarker(id, { clusterColor: 'teal' })) });
  fireEvent.press(screen.UNSAFE_getByType(Marker));
  fireEvent(
    screen.UNSAFE_getByType(MapView),
    'regionChangeComplete',
    animateToRegion.mock.calls[0]![0],
  );
  expect(screen.UNSAFE_getAllByType(Marker)).toHaveLength(2);
});

test('a marker is redrawn only when its contentKey changes', () => {
  const isRedrawing = () => screen.UNSAFE_getByType(Marker).props.tracksViewChanges;
  renderMap({ markers: [createMarker('a', { contentKey: 'loaded' })] });
  act(() => jest.advanceTimersByTime(1000));

  screen.rerender(
    createElement({ markers: [createMarker('a', { contentKey: 'loaded', lat: 41.81 })] }),
  );
  expect(isRedrawing()).toBe(false);
  screen.rerender(createElement({ markers: [createMarker('a', { contentKey: 'en_route' })] }));
  expect(isRedrawing()).toBe(true);
});

test('a tap on the map is reported, and a tap on a marker is not', () => {
  const onPress = jest.fn();
  renderMap({ onPress });
  const coordinate = { latitude: 41.9, longitude: -88.1 };
  for (const action of ['marker-press', 'press']) {
    fireEvent(screen.UNSAFE_getByType(MapView), 'press', { nativeEvent: { action, coordinate } });
  }
  expect(onPress.mock.calls).toEqual([[{ lat: 41.9, lng: -88.1 }]]);
});

test('fitTo shows the whole circle', () => {
  const animateToRegion = jest.spyOn(MapView.prototype, 'animateToRegion').mockImplementation();
  const ref = createRef<MapHandle>();
  renderMap({ ref });
  ref.current!.fitTo([SITE]);
  const [region] = animateToRegion.mock.calls[0]!;
  expect(region.latitude).toBeCloseTo(SITE.lat);
  expect(region.latitudeDelta * 111_195).toBeGreaterThan(2 * SITE.radiusM);
});
