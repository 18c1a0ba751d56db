import { Fragment, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { UrlTile, type Region } from 'react-native-maps';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { MapViewProps, TileSource } from '@/services/map';

import { fromLatLng, toNativeCamera, toViewport } from './nativeCamera';

const TILE_SIZE_PX = 512;

function getTileProps(tiles: TileSource) {
  // Server tiles get no cache path: iOS would store error bodies as tiles, and Android waits 500 ms per miss.
  return tiles.kind === 'server'
    ? { urlTemplate: tiles.urlTemplate, maximumZ: tiles.maxZoom }
    : {
        urlTemplate: `file://${tiles.directory}/{z}/{x}/{y}`,
        tileCachePath: tiles.directory,
        offlineMode: true,
        maximumNativeZ: tiles.maxZoom,
      };
}

export function NativeMapView({
  ref,
  initialCamera,
  tileSources,
  scheme,
  showsBaseMap,
  padding,
  isInteractive,
  isRotatable,
  onReady,
  onViewportChange,
  onPress,
  onLongPress,
  onPan,
  children,
}: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  const cameraRef = useRef(initialCamera);
  const [viewHeight, setViewHeight] = useState(useSafeAreaFrame().height);
  const [initialNativeCamera] = useState(() =>
    toNativeCamera(initialCamera, viewHeight),
  );
  const tileLayers = tileSources.map(getTileProps);

  useImperativeHandle(
    ref,
    () => ({
      moveCamera(change, durationMs) {
        cameraRef.current = { ...cameraRef.current, ...change };
        const camera = toNativeCamera(cameraRef.current, viewHeight);
        if (durationMs > 0)
          mapRef.current?.animateCamera(camera, { duration: durationMs });
        else mapRef.current?.setCamera(camera);
      },
    }),
    [viewHeight],
  );

  async function reportViewport(region: Region): Promise<void> {
    // The call rejects when the map unmounts meanwhile.
    const camera = await mapRef.current?.getCamera().catch(() => undefined);
    if (!camera) return;
    const viewport = toViewport(region, camera, viewHeight);
    cameraRef.current = {
      center: viewport.center,
      zoom: viewport.zoom,
      headingDeg: viewport.headingDeg,
    };
    onViewportChange(viewport);
  }

  return (
    // Android's map view ignores pointerEvents, and would take the touches of a list around it.
    <View
      style={StyleSheet.absoluteFill}
      pointerEvents={isInteractive ? 'auto' : 'none'}
    >
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialCamera={initialNativeCamera}
        mapType={
          Platform.OS === 'android' && !showsBaseMap ? 'none' : 'standard'
        }
        mapPadding={{ ...padding, left: 0, right: 0 }}
        userInterfaceStyle={scheme}
        rotateEnabled={isRotatable}
        pitchEnabled={false}
        toolbarEnabled={false}
        showsCompass={false}
        showsBuildings={false}
        moveOnMarkerPress={false}
        onLayout={({ nativeEvent }) => setViewHeight(nativeEvent.layout.height)}
        onMapReady={onReady}
        onRegionChangeComplete={reportViewport}
        onPanDrag={onPan}
        onPress={({ nativeEvent }) =>
          nativeEvent.action !== 'marker-press' && onPress?.()
        }
        onLongPress={({ nativeEvent }) =>
          onLongPress?.(fromLatLng(nativeEvent.coordinate))
        }
      >
        {/* Apple Maps draws the overlay that was added last on top, so the lines remount after new tiles. */}
        <Fragment key={tileLayers.map(({ urlTemplate }) => urlTemplate).join()}>
          {tileLayers.map((tileProps, index) => (
            <UrlTile
              key={tileProps.urlTemplate}
              {...tileProps}
              tileSize={TILE_SIZE_PX}
              shouldReplaceMapContent={index === 0 && !showsBaseMap}
              zIndex={index}
            />
          ))}
          {children}
        </Fragment>
      </MapView>
    </View>
  );
}
