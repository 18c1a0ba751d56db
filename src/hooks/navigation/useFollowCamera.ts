import { useEffect, useRef, useState } from 'react';

import type { RiderPose } from '@/guidance/display';
import type { MapHandle } from '@/services/map';

export const RIDING_ZOOM = 17;

/** The interval between fixes, so that one camera move runs into the next. */
const FOLLOW_DURATION_MS = 1000;
const RECENTRE_DURATION_MS = 300;
/** A rider with both hands on the bars gets the camera back without a tap. */
const AUTO_RECENTRE_DELAY_MS = 20_000;

/** Keeps the camera on the rider, heading up, until the map is panned. A pinch's zoom lasts until then too. */
export function useFollowCamera(pose: RiderPose | null) {
  const mapRef = useRef<MapHandle>(null);
  const needsRecentreRef = useRef(true);
  const recentreTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [isFollowing, setIsFollowing] = useState(true);
  const { lat, lon, headingDeg } = pose ?? {};

  useEffect(() => {
    if (!isFollowing || lat === undefined || lon === undefined) return;
    const camera = { center: { lat, lon }, headingDeg };
    if (needsRecentreRef.current)
      mapRef.current?.moveCamera(
        { ...camera, zoom: RIDING_ZOOM },
        RECENTRE_DURATION_MS,
      );
    else mapRef.current?.moveCamera(camera, FOLLOW_DURATION_MS);
    needsRecentreRef.current = false;
  }, [isFollowing, lat, lon, headingDeg]);

  useEffect(() => () => clearTimeout(recentreTimerRef.current), []);

  function recentreCamera(): void {
    setIsFollowing(true);
  }

  function handlePan(): void {
    needsRecentreRef.current = true;
    setIsFollowing(false);
    clearTimeout(recentreTimerRef.current);
    recentreTimerRef.current = setTimeout(
      recentreCamera,
      AUTO_RECENTRE_DELAY_MS,
    );
  }

  return { mapRef, isFollowing, handlePan, recentreCamera };
}
