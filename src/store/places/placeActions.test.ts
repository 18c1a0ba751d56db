import fc from 'fast-check';

import {
  addFavourites,
  buildLocation,
  createNames,
  getFavouriteId,
  getFavouriteNames,
} from '../../../test/support/favourites';
import { restartPhone, startTestStore } from '../../../test/support/testPhone';
import { addFavourite, moveFavourite, renameFavourite } from './placeActions';
import { makeNameUnique } from './placeRules';

test('favourites keep their order after an app kill', async () => {
  const phone = await startTestStore();
  await addFavourites(phone, 'Home', 'Work', '007');
  await phone.store.dispatch(moveFavourite(getFavouriteId(phone, '007'), 0));

  expect(getFavouriteNames(await restartPhone(phone))).toEqual([
    '007',
    'Home',
    'Work',
  ]);
});

test.each([
  [' CAFÉ ', 'nameTaken'],
  ['Cafe\u0301', 'nameTaken'],
  [' \n', 'nameEmpty'],
  ['Cafe', null],
])('adding %j beside "Café" gives %s', async (name, expected) => {
  const phone = await startTestStore();
  await addFavourites(phone, 'Café');

  expect(await phone.store.dispatch(addFavourite(buildLocation(name)))).toBe(
    expected,
  );
});

test('a double tap on Save adds one favourite', async () => {
  const phone = await startTestStore();

  await Promise.all([
    addFavourites(phone, 'Home'),
    addFavourites(phone, 'Home'),
  ]);

  expect(getFavouriteNames(phone)).toEqual(['Home']);
});

test('a favourite can be renamed to its own name in another case', async () => {
  const phone = await startTestStore();
  await addFavourites(phone, 'home');

  await phone.store.dispatch(
    renameFavourite(getFavouriteId(phone, 'home'), 'Home'),
  );

  expect(getFavouriteNames(phone)).toEqual(['Home']);
});

test('the 101st favourite is refused', async () => {
  const phone = await startTestStore();
  await addFavourites(phone, ...createNames('Place', 100));

  expect(await phone.store.dispatch(addFavourite(buildLocation('Extra')))).toBe(
    'limitReached',
  );
});

test('a failed write rejects and leaves the list unchanged', async () => {
  const phone = await startTestStore();
  jest
    .spyOn(phone.services.database, 'runStatement')
    .mockRejectedValueOnce(new Error('disk full'));

  await expect(addFavourites(phone, 'Home')).rejects.toThrow('disk full');

  expect(getFavouriteNames(phone)).toEqual([]);
});

test('any sequence of moves gives the order of the same moves on an array', async () => {
  const phone = await startTestStore();
  const expected = createNames('Place', 5);
  await addFavourites(phone, ...expected);
  // The repeated move exhausts the gap between two sort orders.
  const moves = [
    ...Array<[number, number]>(15).fill([4, 1]),
    ...fc.sample(fc.tuple(fc.nat(4), fc.nat(4)), 60),
  ];

  for (const [fromIndex, toIndex] of moves) {
    const [name = ''] = expected.splice(fromIndex, 1);
    expected.splice(toIndex, 0, name);
    await phone.store.dispatch(
      moveFavourite(getFavouriteId(phone, name), toIndex),
    );
    expect(getFavouriteNames(phone)).toEqual(expected);
  }
});

test('a suffix keeps a name within 60 characters', () => {
  const name = '🚲'.repeat(60);

  expect(makeNameUnique(name, [{ name }])).toBe(`${'🚲'.repeat(56)} (2)`);
});
