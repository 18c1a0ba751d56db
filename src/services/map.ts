import type { ComponentType, PropsWithChildren, Ref } from 'react';

import type { BoundingBox, Coordinate, Position } from '@/api/types';
import type { ColorScheme } from '@/theme';

/** `zoom` is the XYZ zoom level at 256 points per tile. */
export interface Camera {
  center: Coordinate;
  zoom: number;
  headingDeg?: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Viewport extends Camera {
  bbox: BoundingBox;
}

export interface MapPadding {
  top: number;
  bottom: number;
}

export type TileSource =
  | { kind: 'server'; urlTemplate: string; maxZoom: number }
  /** `directory` holds `{z}/{x}/{y}` files up to `maxZoom`; deeper zooms are scaled up. */
  | { kind: 'stored'; directory: string; maxZoom: number };

export interface MapHandle {
  moveCamera(camera: Partial<Camera>, durationMs: number): void;
}

export interface MapViewProps extends PropsWithChildren {
  ref?: Ref<MapHandle>;
  initialCamera: Camera;
  /** In drawing order. */
  tileSources: TileSource[];
  scheme: ColorScheme;
  /** Whether the platform's own map shows where `tileSources` have no tile. */
  showsBaseMap: boolean;
  /** The covered edges. The camera's centre is the centre of the remaining area. */
  padding: MapPadding;
  isInteractive: boolean;
  /** It must be true for a heading other than 0, which Apple Maps otherwise ignores. */
  isRotatable: boolean;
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
  /** The height, and the default of `width`. */
  size: number;
  width?: number;
  label: string;
  zIndex: number;
  /** The point that lies on `coordinate`, as fractions of the size from the top left. The default is the centre. */
  anchor?: Point;
  onPress?(): void;
}

export interface MapComponents {
  View: ComponentType<MapViewProps>;
  Line: ComponentType<MapLineProps>;
  Marker: ComponentType<MapMarkerProps>;
}
