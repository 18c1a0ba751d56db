import type { ComponentType, PropsWithChildren, Ref } from 'react';

import type { BoundingBox, Coordinate, Position } from '@/api/types';
import type { ColorScheme } from '@/theme';

/** `zoom` is the XYZ zoom level at 256 points per tile. */
export interface Camera {
  center: Coordinate;
  zoom: number;
  headingDeg?: number;
}

export interface Viewport {
  center: Coordinate;
  zoom: number;
  bbox: BoundingBox;
}

export interface MapPadding {
  top: number;
  bottom: number;
}

export type TileSource =
  | { kind: 'server'; urlTemplate: string }
  /** `directory` holds `{z}/{x}/{y}` files up to `maxZoom`; deeper zooms are scaled up. */
  | { kind: 'stored'; directory: string; maxZoom: number };

export interface MapHandle {
  moveCamera(camera: Partial<Camera>, durationMs: number): void;
}

export interface MapViewProps extends PropsWithChildren {
  ref?: Ref<MapHandle>;
  initialCamera: Camera;
  tiles: TileSource;
  scheme: ColorScheme;
  /** Whether the platform's own map shows where `tiles` has none. */
  showsBaseMap: boolean;
  /** The covered edges. The camera's centre is the centre of the remaining area. */
  padding: MapPadding;
  isInteractive: boolean;
  /** Fires when `moveCamera` starts to work. */
  onReady(): void;
  onViewportChange(viewport: Viewport): void;
  onPress?(): void;
  onLongPress?(coordinate: Coordinate): void;
  onPan?(): void;
}

export interface MapLineProps {
  positions: Position[];
  color: string;
  width: number;
  zIndex: number;
  onPress?(): void;
}

/** Phones draw `children` to a bitmap, so change the marker's `key` when its look changes. */
export interface MapMarkerProps extends PropsWithChildren {
  coordinate: Coordinate;
  size: number;
  label: string;
  zIndex: number;
  anchor?: 'center' | 'bottom';
  onPress?(): void;
}

export interface MapComponents {
  View: ComponentType<MapViewProps>;
  Line: ComponentType<MapLineProps>;
  Marker: ComponentType<MapMarkerProps>;
}
