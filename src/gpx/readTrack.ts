import type { Position } from '@/api/types';
import { normalizeRouteName } from '@/offline/savedRoute';
import type { PickedDocument } from '@/services/files';

import { GpxError } from './gpxError';
import { parseGpx, type GpxLine } from './parseGpx';
import { measureGapM, measureLengthM, simplifyLine } from './trackGeometry';

export const MAX_GPX_BYTES = 10_000_000;
export const MIN_TRACK_LENGTH_M = 100;
export const MAX_TRACK_LENGTH_M = 1_000_000;

/** A line that starts within this distance of the previous line's end is the next stage of one tour. */
const MAX_STAGE_GAP_M = 1000;
/** Removes the scatter that a receiver records while it stands still. */
const MIN_POINT_SPACING_M = 8;
const SIMPLIFY_TOLERANCE_M = 3;

export interface Track extends GpxLine {
  /** The number of unconnected tours in the file, of which this is the longest. */
  tourCount: number;
}

function dropClosePositions(positions: Position[]): Position[] {
  let lastKept: Position | null = null;
  return positions.filter((position, index) => {
    const isClose =
      lastKept !== null &&
      measureGapM(lastKept, position) < MIN_POINT_SPACING_M;
    if (isClose && index < positions.length - 1) return false;
    lastKept = position;
    return true;
  });
}

/** Groups consecutive lines that continue each other. */
function groupStages(lines: GpxLine[]): GpxLine[][] {
  const tours: GpxLine[][] = [];
  for (const line of lines) {
    const tour = tours.at(-1);
    const tourEnd = tour?.at(-1)?.positions.at(-1);
    const [start] = line.positions;
    if (tourEnd && start && measureGapM(tourEnd, start) <= MAX_STAGE_GAP_M) {
      tour?.push(line);
    } else {
      tours.push([line]);
    }
  }
  return tours;
}

/** Returns the file's longest tour as one simplified line. Throws a GpxError when it has none to ride. */
export async function readTrack(document: PickedDocument): Promise<Track> {
  if (document.sizeBytes > MAX_GPX_BYTES) {
    throw new GpxError('tooLarge', { sizeBytes: document.sizeBytes });
  }
  const gpx = parseGpx(await document.readBytes());
  const tours = groupStages(gpx.lines).map((stages) => {
    const positions = dropClosePositions(
      stages.flatMap((stage) => stage.positions),
    );
    return { stages, positions, lengthM: measureLengthM(positions) };
  });
  const { stages, positions, lengthM } = tours.reduce((longest, tour) =>
    tour.lengthM > longest.lengthM ? tour : longest,
  );
  if (lengthM < MIN_TRACK_LENGTH_M) throw new GpxError('tooShort');
  if (lengthM > MAX_TRACK_LENGTH_M) throw new GpxError('tooLong', { lengthM });

  const stageName = stages[0]?.name ?? '';
  const names =
    stages.length > 1 ? [gpx.name, stageName] : [stageName, gpx.name];
  // U+FFFD marks bytes that are not UTF-8.
  const name = names
    .map(normalizeRouteName)
    .find((candidate) => candidate && !candidate.includes('\uFFFD'));
  return {
    name: name ?? normalizeRouteName(document.name.replace(/(.)\.\w+$/, '$1')),
    positions: simplifyLine(positions, SIMPLIFY_TOLERANCE_M),
    tourCount: tours.length,
  };
}
