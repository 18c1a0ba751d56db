import { render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { View } from 'react-native';
import { UrlTile } from 'react-native-maps';

import type { MapViewProps, TileSource } from '@/services/map';

import { NativeMapView } from './NativeMapView';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  UrlTile: 'UrlTile',
}));

const SERVER_TILES: TileSource = {
  kind: 'server',
  urlTemplate: 'https://api.test/{z}/{x}/{y}',
  maxZoom: 19,
};
const STORED_TILES: TileSource = {
  kind: 'stored',
  directory: '/tiles/light',
  maxZoom: 16,
};

const createMap = (props: Partial<MapViewProps>) => (
  <NativeMapView
    tileSources={[SERVER_TILES]}
    initialCamera={{ center: { lat: 52, lon: 5 }, zoom: 15 }}
    scheme='light'
    showsBaseMap={false}
    padding={{ top: 0, bottom: 0 }}
    isInteractive
    isRotatable={false}
    onReady={jest.fn()}
    onViewportChange={jest.fn()}
    {...props}
  />
);

function renderTileProps(tiles: TileSource) {
  render(createMap({ tileSources: [tiles] }));
  return screen.UNSAFE_getByType(UrlTile).props;
}

test('server tiles are not written to the offline tile directory', () => {
  expect(renderTileProps(SERVER_TILES)).not.toHaveProperty('tileCachePath');
});

test('stored tiles are read offline and scaled up beyond their zoom', () => {
  expect(renderTileProps(STORED_TILES)).toMatchObject({
    tileCachePath: '/tiles/light',
    offlineMode: true,
    maximumNativeZ: 16,
  });
});

test('an overlay lies above the first source, and does not replace it', () => {
  const overlay = { ...STORED_TILES, directory: '/labels/light' };
  render(createMap({ tileSources: [STORED_TILES, overlay] }));

  expect(
    screen.UNSAFE_getAllByType(UrlTile).map(({ props }) => props),
  ).toMatchObject([
    { tileCachePath: '/tiles/light', zIndex: 0, shouldReplaceMapContent: true },
    {
      tileCachePath: '/labels/light',
      zIndex: 1,
      shouldReplaceMapContent: false,
    },
  ]);
});

test('a line is mounted again after new tiles, which would cover it on iOS', () => {
  const onMount = jest.fn();
  function Line() {
    useEffect(() => void onMount(), []);
    return null;
  }
  render(createMap({ tileSources: [SERVER_TILES], children: <Line /> }));
  screen.rerender(
    createMap({ tileSources: [STORED_TILES], children: <Line /> }),
  );

  expect(onMount).toHaveBeenCalledTimes(2);
});

test('a map that is not interactive sits in a view that takes no touches', () => {
  render(createMap({ isInteractive: false }));

  expect(screen.UNSAFE_getByType(View).props.pointerEvents).toBe('none');
});
