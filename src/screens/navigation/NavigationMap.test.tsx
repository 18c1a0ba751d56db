import { act, fireEvent, screen, within } from '@testing-library/react-native';

import type { TileSource } from '@/services/map';

import { FIXED_ORIGIN } from '../../../dev/fixedData/fixedLocations';
import { buildGridRoute } from '../../../test/support/guidanceRider';
import { pressButton } from '../../../test/support/renderApp';
import { renderRide } from '../../../test/support/renderRide';

const getMap = () => screen.getByTestId('map');

const listTileLocations = (): string[] =>
  getMap().props.tileSources.map((source: TileSource) =>
    source.kind === 'server'
      ? source.urlTemplate.replace(/.*&/, '')
      : source.directory,
  );

function panMap(headingDeg: number): void {
  fireEvent(getMap(), 'pan');
  fireEvent(getMap(), 'viewportChange', {
    center: FIXED_ORIGIN,
    zoom: 17,
    headingDeg,
    bbox: [0, 0, 1, 1],
  });
}

describe('the tiles', () => {
  it('have no labels while the map follows the rider', async () => {
    await renderRide();
    expect(listTileLocations()).toEqual(['layer=base']);
  });

  it('have no labels while a panned map is still rotated', async () => {
    await renderRide();
    panMap(90);
    expect(listTileLocations()).toEqual(['layer=base']);
  });

  it('have labels once a panned map is north up', async () => {
    await renderRide();
    panMap(359.5);
    expect(listTileLocations()).toEqual(['layer=all']);
  });

  it('lose their labels on re-centring', async () => {
    await renderRide();
    panMap(0);
    await pressButton('Re-centre');
    expect(listTileLocations()).toEqual(['layer=base']);
  });

  it('gain the stored labels when panned offline', async () => {
    const { services } = await renderRide();
    act(() => services.network.setOnline(false));
    panMap(0);
    expect(listTileLocations()).toEqual([
      '/documents/tiles/light',
      '/documents/labels/light',
    ]);
  });
});

it('turns a panned map north up', async () => {
  await renderRide();
  panMap(90);
  expect(getMap().props.moveCamera).toHaveBeenLastCalledWith(
    { headingDeg: 0 },
    expect.any(Number),
  );
});

describe('the next street’s name', () => {
  async function renderCallout(): Promise<void> {
    await renderRide(buildGridRoute([0, 0], [0, 60], [500, 60]));
    fireEvent(
      screen.getByTestId('callout-sizer', { includeHiddenElements: true }),
      'layout',
      {
        nativeEvent: { layout: { width: 100, height: 30 } },
      },
    );
  }

  it('is a marker once it is measured', async () => {
    await renderCallout();
    expect(within(getMap()).getByText('Canal Path')).toBeOnTheScreen();
  });

  it('is removed from a panned map', async () => {
    await renderCallout();
    panMap(0);
    expect(within(getMap()).queryByText('Canal Path')).toBeNull();
  });
});
