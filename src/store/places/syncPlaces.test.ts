import fc from 'fast-check';

import { OTHER_EMAIL, signInAs } from '../../../test/support/accounts';
import {
  addFavourites,
  createNames,
  getFavouriteId,
  getFavouriteNames,
} from '../../../test/support/favourites';
import {
  flushPromises,
  restartPhone,
  setOnline,
  startSecondPhone,
  startTestStore,
  type TestPhone,
} from '../../../test/support/testPhone';
import { signOut } from '../session/sessionActions';
import { selectLastUser } from '../session/sessionSlice';
import {
  deleteFavourite,
  moveFavourite,
  renameFavourite,
} from './placeActions';
import { selectFavourites, selectPlaces } from './placesSlice';

async function renamePlace(phone: TestPhone, name: string, newName: string) {
  jest.setSystemTime(Date.now() + 1000);
  await phone.store.dispatch(
    renameFavourite(getFavouriteId(phone, name), newName),
  );
  await flushPromises();
}

async function deletePlace(phone: TestPhone, name: string) {
  await phone.store.dispatch(deleteFavourite(getFavouriteId(phone, name)));
  await flushPromises();
}

function getServerNames({ services, store }: TestPhone) {
  const accountId = selectLastUser(store.getState())?.id ?? '';
  const { places } = services.api.getPlaces(accountId).listPlaces();
  return places.map(({ name }) => name);
}

/** Returns two offline phones of one account, which both hold `names`. */
async function startSyncedPhones(...names: string[]) {
  const first = await startTestStore();
  const second = await startSecondPhone(first);
  await addFavourites(first, ...names);
  for (const phone of [first, second]) {
    await signInAs(phone);
    await setOnline(phone, false);
  }
  return [first, second] as const;
}

/** Brings each phone online in turn, for long enough to finish its retries. */
async function syncInTurn(...phones: TestPhone[]) {
  for (const phone of phones) {
    await setOnline(phone, true);
    await jest.advanceTimersByTimeAsync(30_000);
    await setOnline(phone, false);
  }
}

test('favourites that were added signed out reach a second phone', async () => {
  const [, second] = await startSyncedPhones('Home', 'Work');

  expect(getFavouriteNames(second)).toEqual(['Home', 'Work']);
});

test('an offline edit is uploaded at the next start', async () => {
  const [phone] = await startSyncedPhones('Home');
  await renamePlace(phone, 'Home', 'Flat');

  expect(getServerNames(await restartPhone(phone))).toEqual(['Flat']);
});

test('the later rename wins, although it syncs first', async () => {
  const [first, second] = await startSyncedPhones('Home');
  await renamePlace(first, 'Home', 'Earlier');
  await renamePlace(second, 'Home', 'Later');

  await syncInTurn(second, first);

  expect(getFavouriteNames(first)).toEqual(['Later']);
});

test('an edit on a phone whose clock is behind is kept', async () => {
  const [, second] = await startSyncedPhones('Home');
  jest.setSystemTime(Date.now() - 3_600_000);
  await renamePlace(second, 'Home', 'Flat');

  await syncInTurn(second);

  expect(getServerNames(second)).toEqual(['Flat']);
});

test('a deletion is not undone by a later edit on a stale phone', async () => {
  const [first, second] = await startSyncedPhones('Home');
  await deletePlace(first, 'Home');
  await renamePlace(second, 'Home', 'Flat');

  await syncInTurn(first, second, first);

  expect([first, second].map(getFavouriteNames)).toEqual([[], []]);
});

test('a name clash keeps both places and adds a suffix', async () => {
  const [first, second] = await startSyncedPhones();
  await addFavourites(first, 'Home');
  await addFavourites(second, 'home');

  await syncInTurn(first, second, first);

  expect(getFavouriteNames(first).sort()).toEqual(['Home', 'home (2)']);
});

test('two places can swap names offline', async () => {
  const [phone] = await startSyncedPhones('Home', 'Work');
  await renamePlace(phone, 'Home', 'Spare');
  await renamePlace(phone, 'Work', 'Home');
  await renamePlace(phone, 'Spare', 'Work');

  await syncInTurn(phone);

  expect(getServerNames(phone)).toEqual(['Work', 'Home']);
});

test("a move does not overwrite another phone's rename of a different place", async () => {
  const [first, second] = await startSyncedPhones('Home', 'Work', 'Gym');
  await renamePlace(first, 'Home', 'Flat');
  jest.setSystemTime(Date.now() + 1000);
  await second.store.dispatch(moveFavourite(getFavouriteId(second, 'Gym'), 0));

  await syncInTurn(first, second);

  expect(getFavouriteNames(second)).toEqual(['Gym', 'Flat', 'Work']);
});

test('a rename during a slow upload is kept', async () => {
  const [phone] = await startSyncedPhones('Home');
  await renamePlace(phone, 'Home', 'Flat');
  phone.services.api.replyDelayMs = 2000;
  await setOnline(phone, true);
  await jest.advanceTimersByTimeAsync(3000);

  await renamePlace(phone, 'Flat', 'House');
  await jest.advanceTimersByTimeAsync(30_000);

  expect(getServerNames(phone)).toEqual(['House']);
});

test('places beyond the limit stay on the phone, and are uploaded when there is room', async () => {
  const [first, second] = await startSyncedPhones(...createNames('Place', 99));
  await addFavourites(first, 'Home');
  await addFavourites(second, 'Work');
  await syncInTurn(first, second);
  expect(getFavouriteNames(second)).toHaveLength(101);

  await deletePlace(second, 'Place 0');
  await syncInTurn(second);

  expect(getServerNames(second)).toContain('Work');
});

test("another account neither sees nor uploads the first one's places, which return with it", async () => {
  const [phone] = await startSyncedPhones('Home');
  await addFavourites(phone, 'Unsynced');
  await phone.store.dispatch(signOut());
  await setOnline(phone, true);

  await signInAs(phone, OTHER_EMAIL);
  expect([getFavouriteNames(phone), getServerNames(phone)]).toEqual([[], []]);

  await signInAs(phone);
  expect(getServerNames(phone)).toEqual(['Home', 'Unsynced']);
});

test('a download that ends after an account switch does not reach the new account', async () => {
  const [phone] = await startSyncedPhones('Home');
  phone.services.api.replyDelayMs = 2000;
  await setOnline(phone, true);
  phone.services.api.replyDelayMs = 0;

  await signInAs(phone, OTHER_EMAIL);
  await addFavourites(phone, 'Gym');
  await jest.advanceTimersByTimeAsync(30_000);

  expect([getFavouriteNames(phone), getServerNames(phone)]).toEqual([
    ['Gym'],
    ['Gym'],
  ]);
});

test('two phones converge after any sequence of edits and reconnects', async () => {
  const step = fc.record({
    phoneIndex: fc.constantFrom(0 as const, 1 as const),
    kind: fc.constantFrom('add', 'rename', 'rename', 'move', 'delete', 'sync'),
    name: fc.constantFrom('A', 'B', 'C', 'D', 'a'),
    index: fc.nat(3),
    toIndex: fc.nat(3),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 10, maxLength: 30 }),
      async (steps) => {
        const phones = await startSyncedPhones('A', 'B', 'C');
        for (const { phoneIndex, kind, name, index, toIndex } of steps) {
          const phone = phones[phoneIndex];
          const place = selectFavourites(phone.store.getState())[index];
          if (kind === 'sync') await syncInTurn(phone);
          else if (kind === 'add' || !place) await addFavourites(phone, name);
          else if (kind === 'rename')
            await renamePlace(phone, place.name, name);
          else if (kind === 'delete') await deletePlace(phone, place.name);
          else await phone.store.dispatch(moveFavourite(place.id, toIndex));
        }

        await syncInTurn(...phones, phones[0]);

        const [firstPlaces, secondPlaces] = phones.map(({ store }) =>
          selectPlaces(store.getState()),
        );
        expect(firstPlaces).toEqual(secondPlaces);
        expect(
          firstPlaces?.filter(({ syncState }) => syncState !== 'synced'),
        ).toEqual([]);
      },
    ),
    { numRuns: 25 },
  );
});
