import { OTHER_EMAIL, signInAs } from '../../../test/support/accounts';
import {
  addFavourites,
  getFavouriteNames,
} from '../../../test/support/favourites';
import { getMarkStates, submitReport } from '../../../test/support/marks';
import {
  flushPromises,
  restartPhone,
  startTestStore,
  type TestPhone,
} from '../../../test/support/testPhone';
import { createMemoryDatabase } from '../../../test/fakes/memoryDatabase';
import { deleteAccount, signOut } from './sessionActions';
import { selectIsSignedIn } from './sessionSlice';

const isSignedIn = ({ store }: TestPhone) => selectIsSignedIn(store.getState());

let phone: TestPhone;

beforeEach(async () => {
  phone = await startTestStore();
  await signInAs(phone);
});

test('the session survives an app kill', async () => {
  const restarted = await restartPhone(phone);

  await expect(restarted.services.http.get('/places')).resolves.toMatchObject({
    status: 200,
  });
});

test('the token is not written to the database', async () => {
  const token = await phone.services.tokenStore.readToken();

  const rows = await phone.services.database.selectRows(
    'SELECT * FROM preference',
  );

  expect(token).not.toBeNull();
  expect(JSON.stringify(rows)).not.toContain(token);
});

test('a token that outlived an uninstall is ignored', async () => {
  const services = { ...phone.services, database: createMemoryDatabase() };

  expect(isSignedIn(await restartPhone({ ...phone, services }))).toBe(false);
});

test('an unreadable keystore starts the app signed out', async () => {
  jest
    .spyOn(phone.services.tokenStore, 'readToken')
    .mockRejectedValue(new Error('Could not decrypt'));

  const restarted = await restartPhone(phone);

  expect(restarted.store.getState().app.status).toBe('ready');
  expect(isSignedIn(restarted)).toBe(false);
});

test('a 401 signs the rider out and keeps local data', async () => {
  phone.services.api.auth.expireTokens();

  await addFavourites(phone, 'Home');

  expect(isSignedIn(phone)).toBe(false);
  expect(await phone.services.tokenStore.readToken()).toBeNull();
  expect(getFavouriteNames(await restartPhone(phone))).toEqual(['Home']);
});

test('a late 401 for an earlier token does not end the new session', async () => {
  const { api } = phone.services;
  api.auth.expireTokens();
  api.replyDelayMs = 5000;
  await addFavourites(phone, 'Home');
  api.replyDelayMs = 0;

  await signInAs(phone);
  await jest.advanceTimersByTimeAsync(5000);

  expect(isSignedIn(phone)).toBe(true);
});

test('signing out lasts, and keeps the favourites visible', async () => {
  await addFavourites(phone, 'Home');

  await phone.store.dispatch(signOut());
  const restarted = await restartPhone(phone);

  expect(isSignedIn(restarted)).toBe(false);
  expect(getFavouriteNames(restarted)).toEqual(['Home']);
});

test("deleting an account removes its rows from the phone, and no other account's", async () => {
  await addFavourites(phone, 'Home');
  await signInAs(phone, OTHER_EMAIL);
  await addFavourites(phone, 'Gym');
  await submitReport(phone);

  await phone.store.dispatch(deleteAccount());
  await flushPromises();

  const { database } = phone.services;
  expect([getFavouriteNames(phone), getMarkStates(phone)]).toEqual([[], []]);
  expect(await database.selectRows('SELECT name FROM place')).toEqual([
    { name: 'Home' },
  ]);
  expect(await database.selectRows('SELECT id FROM hazard_mark')).toEqual([]);
});

test('a deletion whose reply was lost is completed on the phone at the next sign-in', async () => {
  const { api, database } = phone.services;
  await addFavourites(phone, 'Home');
  api.replyDelayMs = 60_000;
  const deletion = expect(
    phone.store.dispatch(deleteAccount()),
  ).rejects.toThrow();
  await jest.advanceTimersByTimeAsync(10_000);
  await deletion;
  api.replyDelayMs = 0;

  await signInAs(phone);

  expect(await database.selectRows('SELECT name FROM place')).toEqual([]);
});

test('a failed account deletion changes nothing', async () => {
  await addFavourites(phone, 'Home');
  phone.services.api.isOffline = true;

  await expect(phone.store.dispatch(deleteAccount())).rejects.toThrow();

  expect(isSignedIn(phone)).toBe(true);
  expect(getFavouriteNames(phone)).toEqual(['Home']);
});
