import { Marker } from 'maplibre-gl';
import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import type { MapMarkerProps } from '@/services/map';

import { useLibreMap } from './mapContext';

export function BrowserMapMarker({
  coordinate,
  size,
  label,
  zIndex,
  anchor = 'center',
  onPress,
  children,
}: MapMarkerProps) {
  const map = useLibreMap();
  const [marker] = useState(() => {
    const element = document.createElement('div');
    element.role = 'presentation';
    element.ariaLabel = '';
    Object.assign(element.style, { zIndex, pointerEvents: 'none' });
    return new Marker({ element, anchor, subpixelPositioning: true });
  });
  const { lat, lon } = coordinate;

  useEffect(() => {
    marker.setLngLat([lon, lat]);
  }, [marker, lat, lon]);

  useEffect(() => {
    marker.addTo(map);
    return () => void marker.remove();
  }, [map, marker]);

  return createPortal(
    <div
      role={onPress ? 'button' : 'img'}
      aria-label={label}
      onClick={onPress}
      style={{
        display: 'flex',
        alignItems: 'center',
        justifyContent: 'center',
        width: size,
        height: size,
        pointerEvents: onPress ? 'auto' : 'none',
        cursor: 'pointer',
      }}
    >
      {children}
    </div>,
    marker.getElement(),
  );
}
