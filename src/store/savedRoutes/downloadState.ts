import { getDownloadFraction, type SavedRoute } from '@/offline/savedRoute';

import type { RootState } from '..';
import { selectIsOnline } from '../app/appSlice';

export type DownloadState =
  | 'downloading'
  | 'waitingForNetwork'
  | 'interrupted'
  | 'diskFull'
  | 'cancelled'
  | 'complete'
  | 'partlyCovered'
  | 'uncovered';

export function selectDownloadState(
  state: RootState,
  route: SavedRoute,
): DownloadState {
  if (getDownloadFraction(route) === 1) {
    if (route.uncoveredTileCount === 0) return 'complete';
    return route.storedTileCount > 0 ? 'partlyCovered' : 'uncovered';
  }
  if (route.isCancelled) return 'cancelled';
  if (!selectIsOnline(state)) return 'waitingForNetwork';
  const failure = state.savedRoutes.failures[route.id];
  if (!failure) return 'downloading';
  return failure === 'disk' ? 'diskFull' : 'interrupted';
}
