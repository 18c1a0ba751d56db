import { RESERVED_DISK_BYTES } from '@/offline/tileDownload';

import { TILE_BYTES } from '../../../test/fakes/fakeApi';
import {
  downloadSomeTiles,
  finishDownload,
  listExpectedPaths,
  NORTHWARD,
  OVERLAPPING,
  restartTilePhone,
  startTilePhone,
} from '../../../test/support/tilePhone';
import { foregroundChanged } from '../app/appSlice';
import { cancelDownload, resumeDownload } from './savedRouteActions';
import { DOWNLOAD_RETRY_INTERVAL_MS } from './startSavedRoutes';

describe('a download', () => {
  test('stores the corridor in both themes and both layers', async () => {
    const phone = await startTilePhone();
    await phone.save();
    await finishDownload();
    expect(phone.listStoredPaths()).toEqual(listExpectedPaths(NORTHWARD));
    expect(phone.getDownloadState()).toBe('complete');
  });

  test('reports its progress and size while it runs', async () => {
    const phone = await startTilePhone();
    await phone.save();
    await downloadSomeTiles();
    expect(phone.getNewestRoute()).toMatchObject({
      tileCount: listExpectedPaths(NORTHWARD).length / 4,
      storedTileCount: 9,
      tileBytes: 36 * TILE_BYTES,
    });
  });

  test('requests no tile that another route has stored', async () => {
    const phone = await startTilePhone();
    await phone.save();
    await finishDownload();
    await phone.save(OVERLAPPING);
    await finishDownload();
    expect([...phone.server.requestedPaths].sort()).toEqual(
      phone.listStoredPaths(),
    );
  });

  test('sends no request while offline', async () => {
    const phone = await startTilePhone();
    phone.services.network.setOnline(false);
    await phone.save();
    await finishDownload();
    expect(phone.server.requestedPaths).toEqual([]);
    expect(phone.getDownloadState()).toBe('waitingForNetwork');
  });

  test('resumes after a network loss', async () => {
    const phone = await startTilePhone();
    await phone.save();
    await downloadSomeTiles();
    phone.services.network.setOnline(false);
    await finishDownload();
    phone.services.network.setOnline(true);
    await finishDownload();
    expect(phone.listStoredPaths()).toEqual(listExpectedPaths(NORTHWARD));
  });

  test('resumes after an app kill, with only the missing tiles', async () => {
    const phone = await startTilePhone();
    await phone.save();
    await downloadSomeTiles();
    const storedPaths = phone.listStoredPaths();
    const restarted = await restartTilePhone(phone);
    await finishDownload();
    expect([...storedPaths, ...restarted.server.requestedPaths].sort()).toEqual(
      listExpectedPaths(NORTHWARD),
    );
    expect(restarted.getDownloadState()).toBe('complete');
  });
});

describe('a cancelled download', () => {
  async function startAndCancel() {
    const phone = await startTilePhone();
    await phone.save();
    await downloadSomeTiles();
    await phone.store.dispatch(cancelDownload(phone.getNewestRoute().id));
    await finishDownload();
    return phone;
  }

  test('keeps the route and the tiles that arrived', async () => {
    const phone = await startAndCancel();
    expect(phone.listStoredPaths()).toHaveLength(36);
    expect(phone.getNewestRoute().storedTileCount).toBe(9);
  });

  test('stays cancelled after a restart', async () => {
    const restarted = await restartTilePhone(await startAndCancel());
    await finishDownload();
    expect(restarted.server.requestedPaths).toEqual([]);
    expect(restarted.getDownloadState()).toBe('cancelled');
  });

  test('can be completed', async () => {
    const phone = await startAndCancel();
    await phone.store.dispatch(resumeDownload(phone.getNewestRoute().id));
    await finishDownload();
    expect(phone.listStoredPaths()).toEqual(listExpectedPaths(NORTHWARD));
  });
});

describe('a server failure', () => {
  test.each([429, 503])('with status %d is retried', async (status) => {
    const phone = await startTilePhone();
    phone.server.getStatus = jest.fn(() => 200).mockReturnValueOnce(status);
    await phone.save();
    await finishDownload();
    expect(phone.getDownloadState()).toBe('complete');
  });

  test('is not retried before its Retry-After', async () => {
    const phone = await startTilePhone();
    phone.server.getStatus = () => 429;
    phone.server.responseHeaders = { 'retry-after': '25' };
    await phone.save();
    await jest.advanceTimersByTimeAsync(24_000);
    const { requestedPaths } = phone.server;
    expect(new Set(requestedPaths).size).toBe(requestedPaths.length);
  });

  test('of one tile leaves the others stored, and the route incomplete', async () => {
    const phone = await startTilePhone();
    const [failingPath] = listExpectedPaths(NORTHWARD);
    phone.server.getStatus = (path) => (path === failingPath ? 500 : 200);
    await phone.save();
    await finishDownload();
    const { tileCount, storedTileCount } = phone.getNewestRoute();
    expect(storedTileCount).toBe(tileCount - 1);
    expect(phone.getDownloadState()).toBe('interrupted');
  });

  test('that lasts is tried again later', async () => {
    const phone = await startTilePhone();
    phone.server.getStatus = () => 503;
    await phone.save();
    await finishDownload();
    phone.server.getStatus = () => 200;
    await jest.advanceTimersByTimeAsync(DOWNLOAD_RETRY_INTERVAL_MS);
    await finishDownload();
    expect(phone.getDownloadState()).toBe('complete');
  });
});

describe('a tile outside coverage', () => {
  test('is no failure', async () => {
    const phone = await startTilePhone();
    const uncoveredTile = listExpectedPaths(NORTHWARD)
      .at(-1)!
      .replace('tiles/light', '');
    phone.server.getStatus = (path) =>
      path.endsWith(uncoveredTile) ? 404 : 200;
    await phone.save();
    await finishDownload();
    expect(phone.getDownloadState()).toBe('partlyCovered');
  });

  test('spares the requests for the tiles within it', async () => {
    const phone = await startTilePhone();
    phone.server.getStatus = () => 404;
    await phone.save();
    await finishDownload();
    expect(phone.getDownloadState()).toBe('uncovered');
    expect(phone.server.requestedPaths).toHaveLength(12);
  });

  test('is downloaded on request once the server covers it', async () => {
    const phone = await startTilePhone();
    phone.server.getStatus = () => 404;
    await phone.save();
    await finishDownload();
    phone.server.getStatus = () => 200;
    await phone.store.dispatch(resumeDownload(phone.getNewestRoute().id));
    await finishDownload();
    expect(phone.listStoredPaths()).toEqual(listExpectedPaths(NORTHWARD));
  });

  test('is requested again for a route that is saved later', async () => {
    const phone = await startTilePhone();
    phone.server.getStatus = () => 404;
    await phone.save();
    await finishDownload();
    phone.server.getStatus = () => 200;
    await phone.save(OVERLAPPING);
    await finishDownload();
    expect(phone.listStoredPaths()).toEqual(listExpectedPaths(OVERLAPPING));
  });
});

describe('a full disk', () => {
  async function fillDisk() {
    const phone = await startTilePhone();
    phone.services.files.freeBytes = RESERVED_DISK_BYTES + 10 * TILE_BYTES;
    await phone.save();
    await finishDownload();
    return phone;
  }

  test('stops the download', async () => {
    expect((await fillDisk()).getDownloadState()).toBe('diskFull');
  });

  test('is reported when a write fails', async () => {
    const phone = await startTilePhone();
    jest
      .spyOn(phone.services.files, 'writeFile')
      .mockRejectedValue(new Error('ENOSPC'));
    await phone.save();
    await finishDownload();
    expect(phone.getDownloadState()).toBe('diskFull');
  });

  test('is checked again when the rider returns to the app', async () => {
    const phone = await fillDisk();
    phone.store.dispatch(foregroundChanged(false));
    phone.services.files.freeBytes = 1e10;
    phone.store.dispatch(foregroundChanged(true));
    await finishDownload();
    expect(phone.getDownloadState()).toBe('complete');
  });
});
