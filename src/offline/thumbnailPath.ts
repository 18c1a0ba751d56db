import type { Position } from '@/api/types';

import { projectLine, type PlanePoint } from './projection';

export const THUMBNAIL_SIZE = 100;

const MIN_POINT_SPACING = 3;

function fitAxis(values: number[]): { center: number; extent: number } {
  const min = values.reduce((lowest, value) => Math.min(lowest, value));
  const max = values.reduce((highest, value) => Math.max(highest, value));
  return { center: (min + max) / 2, extent: max - min };
}

/** Returns the line's shape as SVG path data, centred in a square of THUMBNAIL_SIZE. */
export function buildThumbnailPath(positions: Position[]): string {
  const points = projectLine(positions);
  const xAxis = fitAxis(points.map(({ x }) => x));
  const yAxis = fitAxis(points.map(({ y }) => y));
  const scale = THUMBNAIL_SIZE / (Math.max(xAxis.extent, yAxis.extent) || 1);

  const outline: PlanePoint[] = [];
  points.forEach((point, index) => {
    const x = THUMBNAIL_SIZE / 2 + (point.x - xAxis.center) * scale;
    const y = THUMBNAIL_SIZE / 2 + (point.y - yAxis.center) * scale;
    const last = outline.at(-1);
    const isTooClose =
      last && Math.hypot(x - last.x, y - last.y) < MIN_POINT_SPACING;
    if (!isTooClose || index === points.length - 1) outline.push({ x, y });
  });
  return `M${outline.map(({ x, y }) => `${Math.round(x)} ${Math.round(y)}`).join('L')}`;
}

/** Returns the first and last point of a path from `buildThumbnailPath`. */
export function getPathEnds(path: string): Record<'start' | 'end', PlanePoint> {
  function parsePoint(offset: number): PlanePoint {
    const [x = '', y = ''] = path.slice(offset).split(/[ L]/, 2);
    return { x: Number(x), y: Number(y) };
  }
  return { start: parsePoint(1), end: parsePoint(path.lastIndexOf('L') + 1) };
}
