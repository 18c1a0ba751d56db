import { addFavourite } from '@/store/places/placeActions';
import { selectFavourites } from '@/store/places/placesSlice';

import { FIXED_ORIGIN } from '../../dev/fixedData/fixedLocations';
import { flushPromises, type TestPhone } from './testPhone';

export const createNames = (prefix: string, count: number): string[] =>
  Array.from({ length: count }, (_, index) => `${prefix} ${index}`);

export const buildLocation = (name: string) => ({
  name,
  address: 'Sample Town',
  ...FIXED_ORIGIN,
});

export async function addFavourites(
  { store }: TestPhone,
  ...names: string[]
): Promise<void> {
  for (const name of names)
    await store.dispatch(addFavourite(buildLocation(name)));
  await flushPromises();
}

export const getFavouriteNames = ({ store }: TestPhone): string[] =>
  selectFavourites(store.getState()).map(({ name }) => name);

export function getFavouriteId({ store }: TestPhone, name: string): string {
  const place = selectFavourites(store.getState()).find(
    (favourite) => favourite.name === name,
  );
  if (!place) throw new Error(`No favourite is named ${name}`);
  return place.id;
}
