import { useMemo, useState, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { HazardMarkers } from '@/components/hazards/HazardMarkers';
import { AppMap } from '@/components/map/AppMap';
import { DestinationMarker } from '@/components/map/DestinationMarker';
import { PositionMarker } from '@/components/map/PositionMarker';
import type { RiderPose } from '@/guidance/display';
import { getRouteLine, locateOffset } from '@/guidance/routeLine';
import type { Tracking } from '@/guidance/types';
import { RIDING_ZOOM } from '@/hooks/navigation/useFollowCamera';
import type { Camera, MapHandle } from '@/services/map';
import type { RootState } from '@/store';
import { useAppSelector } from '@/store/hooks';
import type { Ride } from '@/store/ride/rideSlice';
import { selectDownloadState } from '@/store/savedRoutes/downloadState';
import { selectSavedRoute } from '@/store/savedRoutes/savedRoutesSlice';
import { spacing } from '@/theme';

import { listNamedTurns } from './calloutLayout';
import { RiderPuck, PUCK_SIZE } from './RiderPuck';
import { RouteProgress } from './RouteProgress';
import { CalloutSizer, TurnCallout } from './TurnCallout';
import { useCallouts } from './useCallouts';

/** The share of the visible map that lies behind the rider. */
const SHARE_BEHIND_RIDER = 0.22;

interface NavigationMapProps {
  ref: Ref<MapHandle>;
  ride: Ride;
  pose: RiderPose | null;
  isFollowing: boolean;
  /** From the top of the screen to the bottom of the banner and its notices. */
  bannerHeight: number;
  panelHeight: number;
  onPan(): void;
}

function selectHasStoredTiles(
  state: RootState,
  savedRouteId: string | null,
): boolean {
  const savedRoute = savedRouteId && selectSavedRoute(state, savedRouteId);
  return !!savedRoute && selectDownloadState(state, savedRoute) === 'complete';
}

/** Stored tiles cover only a corridor along the saved line. */
const isAwayFromSavedLine = (tracking: Tracking | null): boolean =>
  !tracking ||
  tracking.rejoinOffsetM !== null ||
  tracking.offsetM < tracking.approachLengthM;

function getInitialCamera({ guidance }: Ride, pose: RiderPose | null): Camera {
  const { tracking, destination } = guidance;
  const center =
    pose ??
    (tracking
      ? locateOffset(getRouteLine(tracking.route), tracking.offsetM)
      : destination);
  return { center, zoom: RIDING_ZOOM, headingDeg: pose?.headingDeg };
}

export function NavigationMap({
  ref,
  ride,
  pose,
  isFollowing,
  bannerHeight,
  panelHeight,
  onPan,
}: NavigationMapProps) {
  const { tracking, destination, isWaitingForGps } = ride.guidance;
  const [initialCamera] = useState(() => getInitialCamera(ride, pose));
  const hasStoredTiles = useAppSelector((state) =>
    selectHasStoredTiles(state, ride.savedRouteId),
  );
  const routeHazards = tracking?.hazards;
  const hazards = useMemo(
    () => routeHazards?.map(({ hazard }) => hazard) ?? [],
    [routeHazards],
  );

  const { width, height } = useSafeAreaFrame();
  const visibleHeight = height - panelHeight;
  const behindHeight = Math.round(visibleHeight * SHARE_BEHIND_RIDER);
  const padding = useMemo(
    () => ({ top: visibleHeight - 2 * behindHeight, bottom: panelHeight }),
    [visibleHeight, behindHeight, panelHeight],
  );

  const [followZoom, setFollowZoom] = useState(RIDING_ZOOM);
  const { callouts, recordSize } = useCallouts(
    pose && isFollowing
      ? {
          pose,
          zoom: followZoom,
          visibleBox: {
            x: width / 2,
            y: (bannerHeight + visibleHeight) / 2,
            width: width - 2 * spacing.xs,
            height: visibleHeight - bannerHeight - 2 * spacing.xs,
          },
          riderPoint: { x: width / 2, y: visibleHeight - behindHeight },
        }
      : null,
    tracking,
  );

  return (
    <>
      {listNamedTurns(tracking).map(({ text }) => (
        <CalloutSizer key={text} text={text} onMeasure={recordSize} />
      ))}
      <AppMap
        ref={ref}
        initialCamera={initialCamera}
        padding={padding}
        prefersStoredTiles={hasStoredTiles && !isAwayFromSavedLine(tracking)}
        isHeadingUp={isFollowing}
        onPan={onPan}
        onViewportChange={({ zoom }) =>
          setFollowZoom(isFollowing ? zoom : RIDING_ZOOM)
        }
      >
        {tracking && (
          <RouteProgress route={tracking.route} offsetM={tracking.offsetM} />
        )}
        {callouts.map((callout) => (
          <TurnCallout
            key={callout.text}
            callout={callout}
            isNext={callout.step === tracking?.route.steps[tracking.stepIndex]}
          />
        ))}
        <HazardMarkers hazards={hazards} />
        <DestinationMarker coordinate={destination} />
        {pose && !isFollowing && <PositionMarker coordinate={pose} />}
      </AppMap>
      {/* A marker would jump with each fix. The puck stays at the camera's centre while the map glides. */}
      {pose && isFollowing && (
        <View
          style={[
            styles.puck,
            { bottom: panelHeight + behindHeight - PUCK_SIZE / 2 },
          ]}
        >
          <RiderPuck isStale={isWaitingForGps} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  puck: { position: 'absolute', alignSelf: 'center', pointerEvents: 'none' },
});
