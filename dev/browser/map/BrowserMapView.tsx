import 'maplibre-gl/dist/maplibre-gl.css';

import { Map as LibreMap, type MapMouseEvent } from 'maplibre-gl';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';

import type { Camera, MapPadding, MapViewProps } from '@/services/map';
import { toPosition } from '@/utils/geo';

import { MapContext } from './mapContext';
import { showTiles } from './tileLayer';

// MapLibre counts zoom in 512-point tiles.
const ZOOM_OFFSET = 1;
const LONG_PRESS_MS = 500;

function toCameraOptions({ center, zoom, headingDeg }: Partial<Camera>) {
  return {
    ...(center && { center: toPosition(center) }),
    ...(zoom !== undefined && { zoom: zoom - ZOOM_OFFSET }),
    ...(headingDeg !== undefined && { bearing: headingDeg }),
  };
}

const toPaddingOptions = ({ top, bottom }: MapPadding) => ({
  top,
  bottom,
  left: 0,
  right: 0,
});

export function BrowserMapView({ ref, children, ...props }: MapViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<LibreMap | null>(null);
  const { top, bottom } = props.padding;

  const reportViewport = useEffectEvent((libreMap: LibreMap) => {
    const { lat, lng } = libreMap.getCenter().wrap();
    const bounds = libreMap.getBounds();
    const [southWest, northEast] = [
      bounds.getSouthWest().wrap(),
      bounds.getNorthEast().wrap(),
    ];
    props.onViewportChange({
      center: { lat, lon: lng },
      zoom: libreMap.getZoom() + ZOOM_OFFSET,
      headingDeg: libreMap.getBearing(),
      bbox: [southWest.lng, southWest.lat, northEast.lng, northEast.lat],
    });
  });
  const reportReady = useEffectEvent(() => props.onReady());
  const reportPan = useEffectEvent(() => props.onPan?.());
  const reportPress = useEffectEvent(() => props.onPress?.());
  const reportLongPress = useEffectEvent(({ lngLat }: MapMouseEvent) =>
    props.onLongPress?.({ lat: lngLat.lat, lon: lngLat.wrap().lng }),
  );
  const createMap = useEffectEvent((container: HTMLElement) =>
    new LibreMap({
      container,
      style: { version: 8, sources: {}, layers: [] },
      attributionControl: false,
      renderWorldCopies: false,
      interactive: props.isInteractive,
      maxPitch: 0,
      maxZoom: 19,
      ...toCameraOptions(props.initialCamera),
    }).setPadding(toPaddingOptions(props.padding)),
  );

  useEffect(() => {
    if (!containerRef.current) return;
    const libreMap = createMap(containerRef.current);
    let longPressTimer: ReturnType<typeof setTimeout> | undefined;
    let isLongPress = false;
    // A missing tile is blank, as on a phone. With no listener MapLibre logs it as an error.
    libreMap.on('error', () => undefined);
    libreMap.on('load', () => setMap(libreMap));
    libreMap.on('moveend', () => reportViewport(libreMap));
    libreMap.on('dragstart', () => {
      clearTimeout(longPressTimer);
      reportPan();
    });
    libreMap.on('mousedown', (event) => {
      isLongPress = false;
      longPressTimer = setTimeout(() => {
        isLongPress = true;
        reportLongPress(event);
      }, LONG_PRESS_MS);
    });
    libreMap.on('mouseup', () => clearTimeout(longPressTimer));
    libreMap.on('contextmenu', (event) => reportLongPress(event));
    libreMap.on('click', () => !isLongPress && reportPress());
    return () => libreMap.remove();
  }, []);

  useEffect(() => {
    if (!map) return;
    reportReady();
    reportViewport(map);
  }, [map]);

  useEffect(() => {
    if (map) showTiles(map, props.tileSources);
  }, [map, props.tileSources]);

  useEffect(() => {
    if (!map || !props.isInteractive) return;
    if (props.isRotatable) {
      map.dragRotate.enable();
      map.touchZoomRotate.enableRotation();
    } else {
      map.dragRotate.disable();
      map.touchZoomRotate.disableRotation();
    }
  }, [map, props.isInteractive, props.isRotatable]);

  useEffect(() => {
    map?.setPadding(toPaddingOptions({ top, bottom }));
  }, [map, top, bottom]);

  useImperativeHandle(
    ref,
    () => ({
      moveCamera(camera, duration) {
        if (!map) return;
        // A screen that was just shown still has its hidden size, and easeTo would aim at that centre.
        if (map.getCanvas().clientHeight !== map.getContainer().clientHeight)
          map.resize();
        map.easeTo({
          ...toCameraOptions(camera),
          duration,
          easing: (fraction) => fraction,
        });
      },
    }),
    [map],
  );

  return (
    <div
      ref={containerRef}
      data-testid='map'
      style={{ position: 'absolute', inset: 0, isolation: 'isolate' }}
    >
      {map && <MapContext value={map}>{children}</MapContext>}
    </div>
  );
}
