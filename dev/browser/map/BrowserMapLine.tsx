import type { GeoJSONSource } from 'maplibre-gl';
import { useEffect, useEffectEvent, useId } from 'react';

import type { MapLineProps } from '@/services/map';

import { useLibreMap } from './mapContext';

/** Layer ids start with the zero-padded z-index, so that they sort in drawing order. */
const toLayerId = (zIndex: number, id: string): string =>
  `z${String(zIndex).padStart(4, '0')}${id}`;

export function BrowserMapLine({
  positions,
  color,
  width,
  zIndex,
  onPress,
}: MapLineProps) {
  const map = useLibreMap();
  const id = toLayerId(zIndex, useId());
  const reportPress = useEffectEvent(() => onPress?.());

  useEffect(() => {
    map.addSource(id, {
      type: 'geojson',
      data: { type: 'FeatureCollection', features: [] },
    });
    map.addLayer(
      {
        id,
        type: 'line',
        source: id,
        layout: { 'line-cap': 'round', 'line-join': 'round' },
      },
      map.getLayersOrder().find((layerId) => layerId > id),
    );
    const clickSubscription = map.on('click', id, () => reportPress());
    return () => {
      clickSubscription.unsubscribe();
      // The parent's cleanup runs first, and a removed map has no style.
      if (map.style) map.removeLayer(id).removeSource(id);
    };
  }, [map, id]);

  useEffect(() => {
    map
      .getSource<GeoJSONSource>(id)
      ?.setData({ type: 'LineString', coordinates: positions });
  }, [map, id, positions]);

  useEffect(() => {
    map.setPaintProperty(id, 'line-color', color);
    map.setPaintProperty(id, 'line-width', width);
  }, [map, id, color, width]);

  return null;
}
