import { createTimeSlicer } from './timeSlicer';

const ITEMS = Array.from({ length: 1000 }, (_, index) => index);

test('forEach visits each item with its index, in order', async () => {
  const visitItem = jest.fn();
  await createTimeSlicer().forEach(ITEMS, visitItem);
  expect(visitItem.mock.calls).toEqual(ITEMS.map((item) => [item, item]));
});

test('a slow forEach waits for the event loop before it continues', async () => {
  const visitItem = jest.fn();
  // Each visit takes 1 ms.
  jest
    .spyOn(performance, 'now')
    .mockImplementation(() => visitItem.mock.calls.length);
  const completion = createTimeSlicer().forEach(ITEMS, visitItem);
  const countAtFirstTimer = new Promise((resolve) =>
    setTimeout(() => resolve(visitItem.mock.calls.length)),
  );
  await jest.runAllTimersAsync();
  await completion;
  expect(await countAtFirstTimer).toBeLessThan(ITEMS.length);
  expect(visitItem).toHaveBeenCalledTimes(ITEMS.length);
});
