import type { Map as LibreMap } from 'maplibre-gl';
import { createContext, use } from 'react';

export const MapContext = createContext<LibreMap | null>(null);

export function useLibreMap(): LibreMap {
  const map = use(MapContext);
  if (!map) throw new Error('useLibreMap requires a BrowserMapView parent');
  return map;
}
