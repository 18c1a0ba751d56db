import {
  deleteTiles,
  listUnusedTileIds,
  updateTileSizes,
} from '@/database/tileRepository';
import type { Services } from '@/services';

import { decodeTileId } from './tileId';
import { getStoredTilePath, STORED_VARIANTS } from './tilePaths';

/** File deletion blocks the JavaScript thread. The queries between batches let the UI run. */
const BATCH_SIZE = 100;

/** Deletes the tiles that no saved route needs. */
export async function deleteUnusedTiles({
  database,
  files,
}: Pick<Services, 'database' | 'files'>): Promise<void> {
  for (;;) {
    const tileIds = await listUnusedTileIds(database, BATCH_SIZE);
    if (tileIds.length === 0) return;
    // Marked first, so that an app kill cannot leave a tile that counts as stored without its files.
    await updateTileSizes(database, tileIds, null);
    for (const tile of tileIds.map(decodeTileId)) {
      for (const variant of STORED_VARIANTS) {
        await files.deleteFile(getStoredTilePath(variant, tile));
      }
    }
    await deleteTiles(database, tileIds);
  }
}
