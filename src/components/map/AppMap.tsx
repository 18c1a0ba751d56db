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

import { getTileUrlTemplate } from '@/api/tileUrl';
import type { BoundingBox, Position, Region } from '@/api/types';
import { getStoredTileDirectory, MAX_STORED_ZOOM } from '@/offline/tilePaths';
import type {
  Camera,
  MapHandle,
  MapPadding,
  MapViewProps,
  TileSource,
  Viewport,
} from '@/services/map';
import { useServices } from '@/services/ServicesContext';
import { selectIsOnline } from '@/store/app/appSlice';
import { useAppSelector } from '@/store/hooks';
import { useRegions } from '@/store/regions/regionsApi';
import { useTheme } from '@/theme';
import { containsCoordinate } from '@/utils/geo';

import { fitCamera, type Size } from './camera';
import { MapCredit } from './MapCredit';

const NO_PADDING: MapPadding = { top: 0, bottom: 0 };
const WORLD_CAMERA: Camera = { center: { lat: 30, lon: 0 }, zoom: 2 };
const FIT_MARGIN = 40;
const FIT_DURATION_MS = 400;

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

function useTileSource(prefersStoredTiles: boolean): TileSource {
  const { apiUrl, files } = useServices();
  const { scheme } = useTheme();
  const isOnline = useAppSelector(selectIsOnline);
  const usesStoredTiles = prefersStoredTiles || !isOnline;
  return useMemo(
    () =>
      usesStoredTiles
        ? {
            kind: 'stored',
            directory: files.resolvePath(getStoredTileDirectory(scheme)),
            maxZoom: MAX_STORED_ZOOM,
          }
        : { kind: 'server', urlTemplate: getTileUrlTemplate(apiUrl, scheme) },
    [apiUrl, files, scheme, usesStoredTiles],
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
  onViewportChange,
  children,
  ...gestureHandlers
}: AppMapProps) {
  const { map } = useServices();
  const { colors, scheme } = useTheme();
  const isMotionReduced = useReducedMotion();
  const regions = useRegions();
  const tiles = useTileSource(prefersStoredTiles);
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
  const fitDurationMs = isInteractive && !isMotionReduced ? FIT_DURATION_MS : 0;

  useEffect(() => {
    if (isReady && fittedCamera)
      viewRef.current?.moveCamera(fittedCamera, fitDurationMs);
  }, [isReady, fittedCamera, fitDurationMs]);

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

  function handleViewportChange(viewport: Viewport): void {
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
        tiles={tiles}
        scheme={scheme}
        showsBaseMap={tiles.kind === 'server' && !isCovered}
        padding={padding}
        isInteractive={isInteractive}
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
