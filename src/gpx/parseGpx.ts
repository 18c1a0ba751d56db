import { EntityDecoder } from '@nodable/entities';
import { XMLParser, XMLValidator } from 'fast-xml-parser';

import type { Position } from '@/api/types';

import { GpxError } from './gpxError';

/** With `isArray` always true, each child element is an array, and a leaf is its text. */
type XmlNode = string | { [name: string]: XmlNode[] | string | undefined };

export interface GpxLine {
  name: string;
  positions: Position[];
}

export interface GpxDocument {
  name: string;
  /** The tracks, each with its segments joined. The routes, when no track has a line. */
  lines: GpxLine[];
}

function parseXml(text: string): XmlNode {
  // GPX declares no entities, so a file that does is refused before any can expand.
  if (text.includes('<!ENTITY')) throw new GpxError('damaged');
  let root: XmlNode;
  try {
    root = new XMLParser({
      ignoreAttributes: false,
      removeNSPrefix: true,
      parseTagValue: false,
      jPath: false,
      entityDecoder: new EntityDecoder(),
      isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
      // Times and sensor data are most of a recorded track, and only a point's attributes are needed.
      stopNodes: ['gpx.trk.trkseg.trkpt'],
    }).parse(text);
  } catch {
    throw new GpxError('damaged');
  }
  // The parser refuses deep nesting at once, but accepts a truncated file, which would import half a route.
  // XMLValidator's successor, fast-xml-validator, throws at import on a phone, where TextDecoder has only UTF-8.
  if (XMLValidator.validate(text.trim()) !== true)
    throw new GpxError('damaged');
  return root;
}

function getChildren(node: XmlNode, name: string): XmlNode[] {
  const children = typeof node === 'string' ? undefined : node[name];
  return Array.isArray(children) ? children : [];
}

function getDescendants(node: XmlNode, ...path: string[]): XmlNode[] {
  return path.reduce(
    (parents, name) => parents.flatMap((parent) => getChildren(parent, name)),
    [node],
  );
}

function getText(node: XmlNode, ...path: string[]): string {
  const [element] = getDescendants(node, ...path);
  const text = typeof element === 'object' ? element['#text'] : element;
  return String(text ?? '');
}

function readDegrees(point: XmlNode, name: string, limit: number): number {
  const value = typeof point === 'string' ? undefined : point[`@_${name}`];
  const degrees = value ? Number(value) : NaN;
  return Math.abs(degrees) <= limit ? degrees : NaN;
}

function readLine(element: XmlNode, points: XmlNode[]): GpxLine {
  const positions = points.map((point, index): Position => {
    const lon = readDegrees(point, 'lon', 180);
    const lat = readDegrees(point, 'lat', 90);
    if (Number.isNaN(lon + lat)) {
      throw new GpxError('invalidPoint', { pointNumber: index + 1 });
    }
    return [lon, lat];
  });
  return {
    name: getText(element, 'name'),
    // Receivers log 0, 0 while they have no fix.
    positions: positions.filter(([lon, lat]) => lon !== 0 || lat !== 0),
  };
}

const readTrack = (track: XmlNode): GpxLine =>
  readLine(track, getDescendants(track, 'trkseg', 'trkpt'));

/** Garmin's planners keep the line between two route points in an extension of the first. */
const readRoute = (route: XmlNode): GpxLine =>
  readLine(
    route,
    getChildren(route, 'rtept').flatMap((point) => [
      point,
      ...getDescendants(point, 'extensions', 'RoutePointExtension', 'rpt'),
    ]),
  );

const hasLine = ({ positions }: GpxLine): boolean => positions.length >= 2;

/** Reads GPX 1.0 or 1.1 as UTF-8. Throws a GpxError unless the file has at least one line. */
export function parseGpx(bytes: Uint8Array): GpxDocument {
  if (bytes.length === 0) throw new GpxError('empty');
  const text = new TextDecoder().decode(bytes);
  if (!/<([\w.-]+:)?gpx[\s>/]/.test(text)) throw new GpxError('notGpx');
  const [gpx] = getChildren(parseXml(text), 'gpx');
  if (gpx === undefined) throw new GpxError('notGpx');

  const tracks = getChildren(gpx, 'trk').map(readTrack).filter(hasLine);
  const lines =
    tracks.length > 0
      ? tracks
      : getChildren(gpx, 'rte').map(readRoute).filter(hasLine);
  if (lines.length === 0) throw new GpxError('noLine');
  return {
    name: getText(gpx, 'metadata', 'name') || getText(gpx, 'name'),
    lines,
  };
}
