import './support/nativeModules';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { useColorScheme } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { getMarkerImageName } from '../../services/markerImages';
import { mapPalettes } from '../../styles/mapPalette';
import { markerImagesByName } from '../map/markers';
import { NativeMapView } from '../map/NativeMapView';

const REGION = { lat: 45.52, lon: -122.67, latDelta: 0.1, lonDelta: 0.2 };
const COORDINATE = { latitude: 45.52, longitude: -122.67 };
const NATIVE_REGION = { ...COORDINATE, latitudeDelta: 0.1, longitudeDelta: 0.2 };
const PIN = {
  id: 'kumo',
  lat: 45.51,
  lon: -122.66,
  appearance: { kind: 'want' },
  accessibilityLabel: 'Kumo Ramen',
};
const animateToRegion = jest.spyOn(MapView.prototype, 'animateToRegion').mockReturnValue();

function createMap(props) {
  return <NativeMapView initialRegion={REGION} markers={[PIN]} isInteractive {...props} />;
}

function getNativeProps() {
  return screen.UNSAFE_getByType('RNMapsMapView').props;
}

function emitNativeEvent(handlerName, nativeEvent) {
  act(() => getNativeProps()[handlerName]({ nativeEvent }));
}

function finishLoading() {
  fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout: { height: 700 } } });
  emitNativeEvent('onMapReady', {});
}

function renderLoadedMap(props) {
  render(createMap(props));
  finishLoading();
}

it('has an image for every marker appearance', () => {
  const appearances = [
    ...['want', 'visited'].flatMap(kind => [{ kind }, { kind, isSelected: true }]),
    ...Array.from({ length: 100 }, (_, index) => ({ kind: 'number', number: index + 1 })),
    ...Array.from({ length: 1000 }, (_, index) => ({ kind: 'cluster', count: index + 2 })),
  ];

  const imageNames = ['light', 'dark'].flatMap(scheme =>
    appearances.map(appearance => getMarkerImageName(appearance, scheme)),
  );

  expect(new Set(imageNames)).toEqual(new Set(Object.keys(markerImagesByName)));
});

it('replaces a marker whose appearance changes', () => {
  renderLoadedMap();
  const { instance: wantMarker } = screen.UNSAFE_getByType(Marker);

  screen.rerender(createMap({ markers: [{ ...PIN, appearance: { kind: 'visited' } }] }));

  const { instance: visitedMarker, props } = screen.UNSAFE_getByType(Marker);
  expect(visitedMarker).not.toBe(wantMarker);
  expect(props.image).toBe(markerImagesByName['visited-light']);
});

it('reports the id of a pressed marker', () => {
  const onMarkerPress = jest.fn();
  renderLoadedMap({ onMarkerPress });
  const { identifier } = screen.UNSAFE_getByType(Marker).props;

  emitNativeEvent('onMarkerPress', {
    action: 'marker-press',
    id: identifier,
    coordinate: COORDINATE,
  });

  expect(onMarkerPress).toHaveBeenCalledWith('kumo');
});

it('reports the coordinates of a press on the map', () => {
  const onPress = jest.fn();
  renderLoadedMap({ onPress });

  emitNativeEvent('onPress', { coordinate: COORDINATE, position: { x: 10, y: 20 } });

  expect(onPress).toHaveBeenCalledWith({ lat: 45.52, lon: -122.67 });
});

it('reports the region when the map has stopped moving', () => {
  const onRegionChange = jest.fn();
  renderLoadedMap({ onRegionChange });

  emitNativeEvent('onRegionChangeComplete', { region: NATIVE_REGION, isGesture: true });

  expect(onRegionChange).toHaveBeenCalledWith(REGION);
});

it("corrects Android's negative span across the antimeridian", () => {
  const onRegionChange = jest.fn();
  renderLoadedMap({ onRegionChange });

  emitNativeEvent('onRegionChangeComplete', {
    region: { ...NATIVE_REGION, longitude: 179, longitudeDelta: -350 },
  });

  expect(onRegionChange).toHaveBeenCalledWith({ ...REGION, lon: 179, lonDelta: 10 });
});

it('defers a move until the map is ready', () => {
  const ref = createRef();
  render(createMap({ ref }));
  act(() => ref.current.moveToRegion(REGION));
  expect(animateToRegion).not.toHaveBeenCalled();

  finishLoading();

  expect(animateToRegion.mock.calls).toEqual([[NATIVE_REGION, expect.any(Number)]]);
});

it('limits a world region to spans that both platforms accept', () => {
  renderLoadedMap({ initialRegion: { lat: 30, lon: 0, latDelta: 180, lonDelta: 360 } });

  expect(getNativeProps().initialRegion).toMatchObject({ latitudeDelta: 118, longitudeDelta: 359 });
});

it('keeps the padding smaller than the map', () => {
  renderLoadedMap({ bottomInset: 800 });

  expect(getNativeProps().mapPadding.bottom).toBeCloseTo(490);
});

it('uses the dark palette in the dark color scheme', () => {
  useColorScheme.mockReturnValueOnce('dark');

  render(createMap());

  expect(getNativeProps().customMapStyleString).toContain(mapPalettes.dark.water);
});
