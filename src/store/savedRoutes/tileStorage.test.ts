import {
  downloadSomeTiles,
  finishDownload,
  listExpectedPaths,
  NORTHWARD,
  OVERLAPPING,
  restartTilePhone,
  startTilePhone,
} from '../../../test/support/tilePhone';
import { deleteSavedRoute } from './savedRouteActions';
import { selectStoredBytes } from './savedRoutesSlice';

describe('deleting a route', () => {
  test('keeps the tiles that another route needs, and frees the rest', async () => {
    const phone = await startTilePhone();
    await phone.save();
    await phone.save(OVERLAPPING);
    await finishDownload();
    await phone.store.dispatch(deleteSavedRoute(phone.getNewestRoute().id));
    await finishDownload();
    expect(phone.listStoredPaths()).toEqual(listExpectedPaths(NORTHWARD));
  });

  test('during its download leaves nothing behind', async () => {
    const phone = await startTilePhone();
    await phone.save();
    await downloadSomeTiles();
    await phone.store.dispatch(deleteSavedRoute(phone.getNewestRoute().id));
    await finishDownload();
    expect(phone.listStoredPaths()).toEqual([]);
    expect(selectStoredBytes(phone.store.getState())).toBe(0);
  });

  test('frees its tiles at the next start when the clean-up was cut short', async () => {
    const phone = await startTilePhone();
    await phone.save();
    await finishDownload();
    jest
      .spyOn(phone.services.files, 'deleteFile')
      .mockRejectedValueOnce(new Error('EIO'));
    await phone.store.dispatch(deleteSavedRoute(phone.getNewestRoute().id));
    await finishDownload();
    expect(phone.listStoredPaths()).not.toEqual([]);
    expect((await restartTilePhone(phone)).listStoredPaths()).toEqual([]);
  });
});

test('the storage used counts each file once, plus the data of the routes', async () => {
  const phone = await startTilePhone();
  await phone.save();
  await phone.save(OVERLAPPING);
  await finishDownload();
  const dataBytes =
    JSON.stringify(NORTHWARD.route).length +
    JSON.stringify(OVERLAPPING.route).length;
  expect(selectStoredBytes(phone.store.getState())).toBe(
    phone.services.files.usedBytes + dataBytes,
  );
});
