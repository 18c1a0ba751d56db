import { FIXED_ORIGIN } from '../../../dev/fixedData/fixedLocations';
import { DAY_MS } from '../../../test/support/durations';
import {
  addMark,
  getMarkStates,
  submitReport,
} from '../../../test/support/marks';
import {
  flushPromises,
  restartPhone,
  startTestStore,
} from '../../../test/support/testPhone';
import { foregroundChanged } from '../app/appSlice';
import {
  discardMark,
  queueMarks,
  recordMark,
  setMarkCategory,
  setMarkNote,
  undoDiscard,
} from './markActions';
import { isImprecise } from './markRules';
import { selectMarks } from './marksSlice';

const createDing = () =>
  recordMark({
    rideId: 'ride',
    source: 'bell',
    fix: {
      ...FIXED_ORIGIN,
      accuracyM: 5,
      speedMps: null,
      courseDeg: null,
      timestampMs: Date.now(),
    },
  });

const skipTime = (durationMs: number) =>
  jest.setSystemTime(Date.now() + durationMs);

test.each([
  [4999, 'ignored'],
  [5000, 'recorded'],
])('a ding %i ms after a mark is %s', async (delayMs, expected) => {
  const { store } = await startTestStore();
  await store.dispatch(createDing());

  skipTime(delayMs);

  expect(await store.dispatch(createDing())).toBe(expected);
});

test('a ding and a button press at the same moment make one mark', async () => {
  const { store } = await startTestStore();

  const results = await Promise.all([
    store.dispatch(createDing()),
    store.dispatch(createDing()),
  ]);

  expect(results).toEqual(['recorded', 'ignored']);
});

test('the app starts with its marks when the disk is full', async () => {
  const phone = await startTestStore();
  await addMark(phone);
  jest
    .spyOn(phone.services.database, 'runStatement')
    .mockRejectedValue(new Error('disk full'));

  const restarted = await restartPhone(phone);

  expect(restarted.store.getState().app.status).toBe('ready');
  expect(getMarkStates(restarted)).toEqual(['pending']);
});

test('a failed write rejects, and does not block the next ding', async () => {
  const { services, store } = await startTestStore();
  jest
    .spyOn(services.database, 'runStatement')
    .mockRejectedValueOnce(new Error('disk full'));

  await expect(store.dispatch(createDing())).rejects.toThrow('disk full');

  expect(await store.dispatch(createDing())).toBe('recorded');
});

test.each([
  [50, false],
  [51, true],
])(
  'a mark with an accuracy of %i m has imprecise = %s',
  async (accuracyM, expected) => {
    expect(isImprecise(await addMark(await startTestStore(), accuracyM))).toBe(
      expected,
    );
  },
);

test('a category and a note survive an app kill', async () => {
  const phone = await startTestStore();
  const mark = await addMark(phone);
  const note = `Gate's "stuck" 🚧'); --`;
  await phone.store.dispatch(setMarkCategory(mark.id, 'other'));
  await phone.store.dispatch(setMarkNote(mark.id, note));

  const { store } = await restartPhone(phone);

  expect(selectMarks(store.getState())).toEqual([
    { ...mark, state: 'tagged', category: 'other', note },
  ]);
});

test.each([
  [7 * DAY_MS - 1, ['pending']],
  [7 * DAY_MS, []],
])(
  'after %i ms, a start leaves the untagged marks %j',
  async (ageMs, expected) => {
    const phone = await startTestStore();
    await addMark(phone);

    skipTime(ageMs);

    expect(getMarkStates(await restartPhone(phone))).toEqual(expected);
  },
);

test('an expired mark is dropped on return to the foreground', async () => {
  const phone = await startTestStore();
  await addMark(phone);
  phone.store.dispatch(foregroundChanged(false));

  skipTime(8 * DAY_MS);
  phone.store.dispatch(foregroundChanged(true));
  await flushPromises();

  expect(getMarkStates(phone)).toEqual([]);
});

test('tagged and queued marks do not expire', async () => {
  const phone = await startTestStore();
  await phone.store.dispatch(
    setMarkCategory((await addMark(phone)).id, 'debris'),
  );
  await submitReport(phone);

  skipTime(30 * DAY_MS);

  expect(getMarkStates(await restartPhone(phone))).toEqual([
    'tagged',
    'queued',
  ]);
});

test('undoing a discard keeps the category', async () => {
  const phone = await startTestStore();
  const { id } = await addMark(phone);
  await phone.store.dispatch(setMarkCategory(id, 'debris'));
  await phone.store.dispatch(discardMark(id));

  await phone.store.dispatch(undoDiscard(id));

  expect(selectMarks(phone.store.getState())).toMatchObject([
    { state: 'tagged', category: 'debris' },
  ]);
});

test('an untagged mark is not queued', async () => {
  const phone = await startTestStore();

  await phone.store.dispatch(queueMarks([(await addMark(phone)).id]));

  expect(getMarkStates(phone)).toEqual(['pending']);
});
