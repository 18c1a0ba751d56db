import type { Position } from '@/api/types';

import { GpxError } from './gpxError';
import { streamXml, type StreamOptions, type XmlVisitor } from './streamXml';

export interface GpxLine {
  name: string;
  positions: Position[];
}

export interface GpxDocument {
  name: string;
  /** The tracks, each with its segments joined. The routes, when no track has a line. */
  lines: GpxLine[];
}

interface ParsedLine extends GpxLine {
  pointCount: number;
  /** Counts from 1. An invalid point is an error only in a line that the import needs. */
  firstInvalidPointNumber?: number;
}

interface ParsedContent {
  name: string;
  tracks: ParsedLine[];
  routes: ParsedLine[];
}

const createLine = (): ParsedLine => ({
  name: '',
  positions: [],
  pointCount: 0,
});

function parseDegrees(value: string | undefined, limit: number): number {
  const degrees = value?.trim() ? Number(value) : NaN;
  return Math.abs(degrees) <= limit ? degrees : NaN;
}

function addPoint(line: ParsedLine, attributes: Record<string, string>): void {
  const lon = parseDegrees(attributes.lon, 180);
  const lat = parseDegrees(attributes.lat, 90);
  line.pointCount += 1;
  // Receivers log 0, 0 while they have no fix.
  if (lon === 0 && lat === 0) return;
  if (Number.isNaN(lon + lat)) line.firstInvalidPointNumber ??= line.pointCount;
  else line.positions.push([lon, lat]);
}

/** Returns a visitor that fills `content`. */
function createVisitor(content: ParsedContent): XmlVisitor {
  let line = createLine();
  return {
    visitElement(path, getAttributes) {
      switch (path) {
        case 'gpx/trk/trkseg/trkpt':
        case 'gpx/rte/rtept':
        // Garmin's planners keep the line between two route points in an extension of the first.
        case 'gpx/rte/rtept/extensions/RoutePointExtension/rpt':
          addPoint(line, getAttributes());
          break;
        case 'gpx/trk':
          line = createLine();
          content.tracks.push(line);
          break;
        case 'gpx/rte':
          line = createLine();
          content.routes.push(line);
          break;
      }
    },
    visitNameText(path, text) {
      switch (path) {
        case 'gpx/trk/name':
        case 'gpx/rte/name':
          line.name += text;
          break;
        case 'gpx/metadata/name':
        // GPX 1.0 has no `metadata`.
        case 'gpx/name':
          content.name += text;
          break;
      }
    },
  };
}

/** Returns the lines that have two positions or more. Throws a GpxError when any has an invalid point. */
function validateLines(lines: ParsedLine[]): GpxLine[] {
  for (const { firstInvalidPointNumber: pointNumber } of lines) {
    if (pointNumber) throw new GpxError('invalidPoint', { pointNumber });
  }
  return lines
    .filter(({ positions }) => positions.length >= 2)
    .map(({ name, positions }) => ({ name: name.trim(), positions }));
}

/** Reads GPX 1.0 or 1.1. Rejects with a GpxError unless the file has at least one line. */
export async function parseGpx(
  bytes: Uint8Array,
  options: StreamOptions,
): Promise<GpxDocument> {
  if (bytes.length === 0) throw new GpxError('empty');
  const content: ParsedContent = { name: '', tracks: [], routes: [] };
  await streamXml(bytes, createVisitor(content), options);

  const tracks = validateLines(content.tracks);
  const lines = tracks.length > 0 ? tracks : validateLines(content.routes);
  if (lines.length === 0) throw new GpxError('noLine');
  return { name: content.name.trim(), lines };
}
