import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { BoundingBox, Position, Region } from '@/api/types';
import type {
  Camera,
  MapHandle,
  MapPadding,
  MapViewProps,
  Viewport,
} from '@/services/map';
import { useServices } from '@/services/ServicesContext';
import { selectIsOnline } from '@/store/app/appSlice';
import { useAppSelector } from '@/store/hooks';
import { useRegions } from '@/store/regions/regionsApi';
import { useTheme } from '@/theme';
import { containsCoordinate, measureTurnDeg } from '@/utils/geo';

import { fitCamera, type Size } from './camera';
import { MapCredit } from './MapCredit';
import { useTileSources } from './useTileSources';

const NO_PADDING: MapPadding = { top: 0, bottom: 0 };
const WORLD_CAMERA: Camera = { center: { lat: 30, lon: 0 }, zoom: 2 };
const FIT_MARGIN = 40;
const ANIMATION_DURATION_MS = 400;
const NORTH_UP_TOLERANCE_DEG = 1;

interface AppMapProps
  extends
    PropsWithChildren,
    Pick<MapViewProps, 'onPan' | 'onPress' | 'onLongPress'> {
  ref?: Ref<MapHandle>;
  initialCamera?: Camera;
  /** The camera frames these whenever they or `padding` change. Memoize them. */
  fitPositions?: Position[];
  padding?: MapPadding;
  /** Draws the offline routes' tiles even while online, which uses no data. */
  prefersStoredTiles?: boolean;
  isInteractive?: boolean;
  /** Lets `moveCamera` rotate the map, and hides the labels. Once false, the map turns north up to show them. */
  isHeadingUp?: boolean;
  onViewportChange?(viewport: Viewport): void;
}

function isInsideRegion(
  [west, south, east, north]: BoundingBox,
  regions: Region[],
): boolean {
  return regions.some(
    ({ bbox }) =>
      containsCoordinate(bbox, { lat: south, lon: west }) &&
      containsCoordinate(bbox, { lat: north, lon: east }),
  );
}

/** The map with Chimeway's tiles and their credit. It fills its parent. */
export function AppMap({
  ref,
  initialCamera,
  fitPositions,
  padding = NO_PADDING,
  prefersStoredTiles = false,
  isInteractive = true,
  isHeadingUp = false,
  onViewportChange,
  children,
  ...gestureHandlers
}: AppMapProps) {
  const { map } = useServices();
  const { colors, scheme } = useTheme();
  const isMotionReduced = useReducedMotion();
  const regions = useRegions();
  const isOnline = useAppSelector(selectIsOnline);
  const usesStoredTiles = prefersStoredTiles || !isOnline;
  const [isRotated, setIsRotated] = useState(isHeadingUp);
  if (isHeadingUp && !isRotated) setIsRotated(true);
  const tileSources = useTileSources(usesStoredTiles, !isRotated);
  const viewRef = useRef<MapHandle>(null);
  const pendingCameraRef = useRef<Partial<Camera> | null>(null);
  const [isReady, setIsReady] = useState(false);
  const [isCovered, setIsCovered] = useState(true);
  const [size, setSize] = useState<Size>({ width: 360, height: 640 });
  const { top, bottom } = padding;

  const fittedCamera = useMemo(
    () =>
      fitPositions?.length
        ? fitCamera(fitPositions, {
            width: size.width - 2 * FIT_MARGIN,
            height: size.height - top - bottom - 2 * FIT_MARGIN,
          })
        : null,
    [fitPositions, size, top, bottom],
  );
  const animationDurationMs =
    isInteractive && !isMotionReduced ? ANIMATION_DURATION_MS : 0;

  useEffect(() => {
    if (isReady && fittedCamera)
      viewRef.current?.moveCamera(fittedCamera, animationDurationMs);
  }, [isReady, fittedCamera, animationDurationMs]);

  useEffect(() => {
    if (isReady && pendingCameraRef.current)
      viewRef.current?.moveCamera(pendingCameraRef.current, 0);
  }, [isReady]);

  useImperativeHandle(
    ref,
    () => ({
      moveCamera(camera, durationMs) {
        if (isReady)
          viewRef.current?.moveCamera(camera, isMotionReduced ? 0 : durationMs);
        else
          pendingCameraRef.current = { ...pendingCameraRef.current, ...camera };
      },
    }),
    [isReady, isMotionReduced],
  );

  /** Runs when the camera is at rest, so that it does not compete with a gesture. */
  function restoreNorthUp({ headingDeg = 0 }: Viewport): void {
    if (Math.abs(measureTurnDeg(0, headingDeg)) < NORTH_UP_TOLERANCE_DEG)
      setIsRotated(false);
    else viewRef.current?.moveCamera({ headingDeg: 0 }, animationDurationMs);
  }

  function handleViewportChange(viewport: Viewport): void {
    if (isRotated && !isHeadingUp) restoreNorthUp(viewport);
    setIsCovered(isInsideRegion(viewport.bbox, regions ?? []));
    onViewportChange?.(viewport);
  }

  return (
    <View
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.mapLand }]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <map.View
        ref={viewRef}
        initialCamera={initialCamera ?? fittedCamera ?? WORLD_CAMERA}
        tileSources={tileSources}
        scheme={scheme}
        showsBaseMap={!usesStoredTiles && !isCovered}
        padding={padding}
        isInteractive={isInteractive}
        isRotatable={isRotated}
        onReady={() => setIsReady(true)}
        onViewportChange={handleViewportChange}
        {...gestureHandlers}
      >
        {children}
      </map.View>
      <MapCredit bottom={bottom} />
    </View>
  );
}
