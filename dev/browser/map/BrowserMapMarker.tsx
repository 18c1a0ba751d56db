import { Marker } from 'maplibre-gl';
import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import type { MapMarkerProps } from '@/services/map';

import { useLibreMap } from './mapContext';

export function BrowserMapMarker({
  coordinate,
  size,
  width = size,
  label,
  zIndex,
  anchor = { x: 0.5, y: 0.5 },
  onPress,
  children,
}: MapMarkerProps) {
  const map = useLibreMap();
  const [marker] = useState(() => {
    const element = document.createElement('div');
    element.role = 'presentation';
    element.ariaLabel = '';
    Object.assign(element.style, { zIndex, pointerEvents: 'none' });
    return new Marker({ element, subpixelPositioning: true });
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
        position: 'relative',
        width,
        height: size,
        pointerEvents: onPress ? 'auto' : 'none',
        translate: `${(0.5 - anchor.x) * width}px ${(0.5 - anchor.y) * size}px`,
        cursor: 'pointer',
      }}
    >
      {children}
    </div>,
    marker.getElement(),
  );
}
