import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { Fix } from '@/services/location';
import type { Camera, MapHandle, Viewport } from '@/services/map';
import { useAppDispatch, useAppSelector, useAppStore } from '@/store/hooks';
import { requestLocationAccess } from '@/store/location/locationActions';
import {
  selectFix,
  selectIsLocationAllowed,
} from '@/store/location/locationSlice';
import { mapMoved, selectMapCamera } from '@/store/planning/planningSlice';
import { useRegions } from '@/store/regions/regionsApi';
import { containsCoordinate, measureDistanceM } from '@/utils/geo';

const STREET_ZOOM = 15;
const TOWN_ZOOM = 13;
const MIN_COVERAGE_NOTICE_ZOOM = 10;
const CAMERA_DURATION_MS = 400;
const FOLLOW_THRESHOLD_M = 25;

function isSamePosition(first: Fix | null, second: Fix | null): boolean {
  return first && second
    ? measureDistanceM(first, second) < FOLLOW_THRESHOLD_M
    : first === second;
}

/** The camera of the Ride screen's map. It follows the rider until the rider pans. */
export function useRideMap() {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const isFocused = useIsFocused();
  const regions = useRegions();
  const isLocationAllowed = useAppSelector(selectIsLocationAllowed);
  const fix = useAppSelector(selectFix, isSamePosition);
  const mapRef = useRef<MapHandle>(null);
  const [initialCamera] = useState(() =>
    fix
      ? { center: fix, zoom: STREET_ZOOM }
      : (selectMapCamera(store.getState()) ?? undefined),
  );
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [isFollowing, setIsFollowing] = useState(true);

  const followFix = useEffectEvent(() => {
    if (!fix || !isFollowing || !isFocused) return;
    const isInView =
      viewport &&
      containsCoordinate(viewport.bbox, fix) &&
      viewport.zoom >= TOWN_ZOOM;
    mapRef.current?.moveCamera(
      isInView ? { center: fix } : { center: fix, zoom: STREET_ZOOM },
      isInView ? CAMERA_DURATION_MS : 0,
    );
  });
  useEffect(() => followFix(), [fix, isFocused]);

  // With no position and no earlier view, a covered region is more useful than the whole world.
  const fallbackCenter =
    !fix && !initialCamera && isFollowing ? regions?.[0]?.center : undefined;
  useEffect(() => {
    if (fallbackCenter)
      mapRef.current?.moveCamera(
        { center: fallbackCenter, zoom: TOWN_ZOOM },
        0,
      );
  }, [fallbackCenter]);

  return {
    mapRef,
    initialCamera,
    viewport,
    isLocating: isLocationAllowed && !fix,
    isCentered: isFollowing && fix !== null,
    isOutsideCoverage:
      !!regions &&
      !!viewport &&
      viewport.zoom >= MIN_COVERAGE_NOTICE_ZOOM &&
      !regions.some(({ bbox }) => containsCoordinate(bbox, viewport.center)),
    stopFollowing: () => setIsFollowing(false),
    handleViewportChange(newViewport: Viewport): void {
      setViewport(newViewport);
      dispatch(
        mapMoved({ center: newViewport.center, zoom: newViewport.zoom }),
      );
    },
    showCamera(camera: Partial<Camera>): void {
      setIsFollowing(false);
      mapRef.current?.moveCamera(camera, CAMERA_DURATION_MS);
    },
    showPosition(): void {
      setIsFollowing(true);
      if (fix)
        mapRef.current?.moveCamera(
          { center: fix, zoom: STREET_ZOOM, headingDeg: 0 },
          CAMERA_DURATION_MS,
        );
      else if (!isLocationAllowed) void dispatch(requestLocationAccess());
    },
  };
}
