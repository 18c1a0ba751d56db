import { isAxiosError } from 'axios';

import { listMissingTileIds, updateTileSizes } from '@/database/tileRepository';
import type { Services } from '@/services';

import { fetchTile } from './fetchTile';
import type { TileTotals } from './savedRoute';
import { decodeTileId, getAncestorId } from './tileId';
import { getStoredTilePath, STORED_VARIANTS } from './tilePaths';

/** Each worker requests one tile in every variant at a time. */
const WORKER_COUNT = 3;

/** Left free, so that rides and hazard marks can still be written. */
export const RESERVED_DISK_BYTES = 50_000_000;

export type DownloadFailure = 'server' | 'disk';

export type TileProgress = Omit<TileTotals, 'tileCount'>;

type DownloadServices = Pick<Services, 'database' | 'files' | 'http'>;

/** Resolves to the size of the tile's files, which is 0 outside the server's coverage. */
async function storeTile(
  { files, http }: DownloadServices,
  tileId: number,
  signal: AbortSignal,
): Promise<number> {
  if ((await files.getFreeBytes()) < RESERVED_DISK_BYTES) {
    throw new Error('Free disk space is below RESERVED_DISK_BYTES');
  }
  const tile = decodeTileId(tileId);
  const images = await Promise.all(
    STORED_VARIANTS.map(async (variant) => ({
      path: getStoredTilePath(variant, tile),
      bytes: await fetchTile(http, variant, tile, signal),
    })),
  );
  let sizeBytes = 0;
  for (const { path, bytes } of images) {
    if (!bytes) continue;
    await files.writeFile(path, bytes);
    sizeBytes += bytes.length;
  }
  return sizeBytes;
}

/** Removes the tiles that lie within `tileId` from `queue`, and returns them. */
function removeDescendants(queue: Set<number>, tileId: number): number[] {
  const { z } = decodeTileId(tileId);
  const descendantIds = [...queue].filter(
    (id) => getAncestorId(id, z) === tileId,
  );
  descendantIds.forEach((id) => queue.delete(id));
  return descendantIds;
}

/**
 * Downloads a route's missing tiles, lowest zoom first, and calls `onProgress` with each increment.
 * A failed tile stops only its own worker, so one bad tile does not hold back the others.
 * Resolves to the cause when tiles remain, once no more files will be written.
 */
export async function downloadMissingTiles(
  services: DownloadServices,
  routeId: string,
  signal: AbortSignal,
  onProgress: (increment: TileProgress) => void,
): Promise<DownloadFailure | null> {
  const queue = new Set(await listMissingTileIds(services.database, routeId));

  async function runWorker(): Promise<void> {
    for (const tileId of queue) {
      if (signal.aborted) return;
      queue.delete(tileId);
      const tileBytes = await storeTile(services, tileId, signal);
      const isCovered = tileBytes > 0;
      // No part of an uncovered tile is covered, so its descendants need no request.
      const tileIds = isCovered
        ? [tileId]
        : [tileId, ...removeDescendants(queue, tileId)];
      await updateTileSizes(services.database, tileIds, tileBytes);
      onProgress({
        storedTileCount: isCovered ? 1 : 0,
        uncoveredTileCount: isCovered ? 0 : tileIds.length,
        tileBytes,
      });
    }
  }

  const results = await Promise.allSettled(
    Array.from({ length: WORKER_COUNT }, runWorker),
  );
  const rejection = results.find((result) => result.status === 'rejected');
  if (!rejection || signal.aborted) return null;
  return isAxiosError(rejection.reason) ? 'server' : 'disk';
}
