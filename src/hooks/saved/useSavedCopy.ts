import type { Route } from '@/api/types';
import { getRouteFingerprint, type SavedRoute } from '@/offline/savedRoute';
import { useAppSelector } from '@/store/hooks';
import { selectSavedRouteByFingerprint } from '@/store/savedRoutes/savedRoutesSlice';

/** Returns the saved route that has the same line as `route`. */
export function useSavedCopy(route: Route): SavedRoute | undefined {
  return useAppSelector((state) =>
    selectSavedRouteByFingerprint(state, getRouteFingerprint(route)),
  );
}
