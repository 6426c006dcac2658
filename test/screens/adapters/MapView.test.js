import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform, Text } from 'react-native';
import NativeMapView, { Circle, Marker, Polyline } from 'react-native-maps';

import { MapView } from '../../../adapters/map/MapView';

jest.mock('react-native-maps', () => {
  const { Component } = require('react');
  class MockMapView extends Component {
    animateToRegion = jest.fn();
    render() {
      return this.props.children;
    }
  }
  return {
    __esModule: true,
    default: MockMapView,
    Circle: 'Circle',
    Marker: 'Marker',
    Polyline: 'Polyline',
  };
});

const REGION = { latitude: 52.5, longitude: 13.4, latitudeDelta: 0.1, longitudeDelta: 0.1 };
const IS_ANDROID = Platform.OS === 'android';

function buildMarker(overrides) {
  const content = <Text>18:30</Text>;
  return {
    id: 'run',
    lat: 52.5,
    lng: 13.4,
    width: 80,
    height: 44,
    label: 'Run',
    content,
    ...overrides,
  };
}

function renderMap(props) {
  const ref = createRef();
  render(<MapView ref={ref} initialRegion={REGION} {...props} />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 400, height: 800 } } });
  return { ref, nativeMap: screen.UNSAFE_getByType(NativeMapView) };
}

/** Emits the end of a movement as each provider does: Apple Maps always reports `isGesture` false. */
function finishMovement(nativeMap, { isGesture, region = REGION }) {
  act(() => nativeMap.props.onRegionChangeComplete(region, { isGesture: IS_ANDROID && isGesture }));
}

const touchMap = () => fireEvent(screen.root, 'touchStart');
const tapBackground = (nativeMap) => act(() => nativeMap.props.onPress({ nativeEvent: {} }));

test('a drag is reported as a gesture', () => {
  const onRegionChange = jest.fn();
  const { nativeMap } = renderMap({ onRegionChange });
  touchMap();
  finishMovement(nativeMap, { isGesture: true });
  expect(onRegionChange).toHaveBeenCalledWith(REGION, { isGesture: true });
});

test('an animation after a touch is not reported as a gesture', () => {
  const onRegionChange = jest.fn();
  const { ref, nativeMap } = renderMap({ onRegionChange });
  touchMap();
  ref.current.animateToRegion(REGION);
  finishMovement(nativeMap, { isGesture: false });
  expect(onRegionChange).toHaveBeenCalledWith(REGION, { isGesture: false });
});

test('an animation waits until the native map is ready', () => {
  const { ref, nativeMap } = renderMap();
  ref.current.animateToRegion(REGION);
  expect(nativeMap.instance.animateToRegion).not.toHaveBeenCalled();
  act(() => nativeMap.props.onMapReady());
  expect(nativeMap.instance.animateToRegion).toHaveBeenCalledWith(REGION, expect.any(Number));
});

test('bottomInset lifts the logo', () => {
  const { props } = renderMap({ bottomInset: 200 }).nativeMap;
  expect(IS_ANDROID ? props.mapPadding : props.appleLogoInsets).toMatchObject({ bottom: 200 });
});

test('a reported region spans the whole view despite bottomInset', () => {
  const onRegionChange = jest.fn();
  const { nativeMap } = renderMap({ bottomInset: 200, onRegionChange });
  const region = { ...REGION, latitudeDelta: IS_ANDROID ? 0.05 : 0.1 };
  finishMovement(nativeMap, { isGesture: false, region });
  expect(onRegionChange).toHaveBeenCalledWith(REGION, { isGesture: false });
});

test('a marker press is not also reported as a background press', () => {
  const marker = buildMarker({ onPress: jest.fn() });
  const onPress = jest.fn();
  const { nativeMap } = renderMap({ markers: [marker], onPress });
  touchMap();
  fireEvent.press(screen.UNSAFE_getByType(Marker));
  if (!IS_ANDROID) tapBackground(nativeMap);
  expect(marker.onPress).toHaveBeenCalledTimes(1);
  expect(onPress).not.toHaveBeenCalled();
});

test('a background press after a marker press is reported', () => {
  const onPress = jest.fn();
  const { nativeMap } = renderMap({ markers: [buildMarker()], onPress });
  fireEvent.press(screen.UNSAFE_getByType(Marker));
  touchMap();
  tapBackground(nativeMap);
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a marker stops tracking view changes after layout', () => {
  renderMap({ markers: [buildMarker()] });
  fireEvent(screen.getByRole('button', { name: 'Run' }), 'layout');
  expect(screen.UNSAFE_getByType(Marker).props.tracksViewChanges).toBe(false);
});

test('a circle is a translucent disc with a dashed outline', () => {
  renderMap({
    circles: [{ id: 'run', lat: 52.5, lng: 13.4, radiusMeters: 400, color: '#3DEFE9' }],
  });
  expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({
    radius: 400,
    fillColor: '#3DEFE92E',
  });
  expect(screen.UNSAFE_getByType(Polyline).props.lineDashPattern).toHaveLength(2);
});

test('a map that is not interactive takes no touches', () => {
  renderMap({ isInteractive: false });
  expect(screen.root.props.pointerEvents).toBe('none');
});
