import { useEffect, useMemo } from 'react';

import type { BoundingBox } from '@/api/types';
import {
  createClusterIndex,
  findClusters,
} from '@/components/hazards/hazardClusters';
import { getQueryBbox } from '@/components/hazards/queryBbox';
import type { Viewport } from '@/services/map';
import { selectIsOnline } from '@/store/app/appSlice';
import { useGetMapHazardsQuery } from '@/store/hazards/hazardsApi';
import {
  selectLiveHazards,
  viewedBboxChanged,
} from '@/store/hazards/hazardsSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

/** Loads, streams and clusters the hazards around `viewport`. */
export function useViewportHazards(viewport: Viewport) {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [west, south, east, north] = getQueryBbox(viewport);
  const bbox = useMemo<BoundingBox>(
    () => [west, south, east, north],
    [west, south, east, north],
  );
  // `data` is the last successful reply, so the markers stay during a pan and while offline.
  const { data: loadedHazards } = useGetMapHazardsQuery(bbox, {
    skip: !isOnline,
    refetchOnMountOrArgChange: true,
  });
  const liveHazards = useAppSelector(selectLiveHazards);

  useEffect(() => {
    dispatch(viewedBboxChanged(bbox));
  }, [dispatch, bbox]);
  useEffect(() => () => void dispatch(viewedBboxChanged(null)), [dispatch]);

  const index = useMemo(() => {
    const hazardsById = new Map(
      [...liveHazards, ...(loadedHazards ?? [])].map((hazard) => [
        hazard.id,
        hazard,
      ]),
    );
    return createClusterIndex([...hazardsById.values()]);
  }, [liveHazards, loadedHazards]);

  const zoom = Math.round(viewport.zoom);
  return useMemo(() => findClusters(index, bbox, zoom), [index, bbox, zoom]);
}
