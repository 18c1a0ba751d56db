import { render, screen } from '@testing-library/react-native';
import { UrlTile } from 'react-native-maps';

import type { TileSource } from '@/services/map';

import { NativeMapView } from './NativeMapView';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  UrlTile: 'UrlTile',
}));

function renderTileProps(tiles: TileSource) {
  render(
    <NativeMapView
      tiles={tiles}
      initialCamera={{ center: { lat: 52, lon: 5 }, zoom: 15 }}
      scheme='light'
      showsBaseMap={false}
      padding={{ top: 0, bottom: 0 }}
      isInteractive
      onReady={jest.fn()}
      onViewportChange={jest.fn()}
    />,
  );
  return screen.UNSAFE_getByType(UrlTile).props;
}

test('server tiles are not written to the offline tile directory', () => {
  expect(
    renderTileProps({
      kind: 'server',
      urlTemplate: 'https://api.test/{z}/{x}/{y}',
    }),
  ).not.toHaveProperty('tileCachePath');
});

test('stored tiles are read offline and scaled up beyond their zoom', () => {
  expect(
    renderTileProps({ kind: 'stored', directory: '/tiles/light', maxZoom: 16 }),
  ).toMatchObject({
    tileCachePath: '/tiles/light',
    offlineMode: true,
    maximumNativeZ: 16,
  });
});
