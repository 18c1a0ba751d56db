import type { Position } from '@/api/types';
import { normalizeRouteName } from '@/offline/savedRoute';
import type { PickedDocument } from '@/services/files';

import { GpxError } from './gpxError';
import { parseGpx, type GpxLine } from './parseGpx';
import { dropClosePositions, dropOutliers } from './recordingNoise';
import type { StreamOptions } from './streamXml';
import { createTimeSlicer, type TimeSlicer } from './timeSlicer';
import { measureGapM, measureLengthM, simplifyLine } from './trackGeometry';

export const MAX_GPX_BYTES = 10_000_000;
export const MIN_TRACK_LENGTH_M = 100;
export const MAX_TRACK_LENGTH_M = 1_000_000;

/** A line that starts within this distance of the previous line's end is the next stage of one tour. */
const MAX_STAGE_GAP_M = 1000;
/** A tour that ends within this distance of its start is complete, so the next line is a variant of it. */
const MAX_LOOP_GAP_M = 200;
const SIMPLIFY_TOLERANCE_M = 3;

export interface Track extends GpxLine {
  /** The number of unconnected tours in the file, of which this is the longest. */
  tourCount: number;
  /** Whether `name` is the file's, because the name in the file is not Unicode. */
  hasUndecodableName: boolean;
}

interface Tour {
  stages: GpxLine[];
  positions: Position[];
  lengthM: number;
}

function continuesTour(tour: GpxLine[], line: GpxLine): boolean {
  const tourStart = tour[0]?.positions[0];
  const tourEnd = tour.at(-1)?.positions.at(-1);
  const [lineStart] = line.positions;
  if (!tourStart || !tourEnd || !lineStart) return false;
  return (
    measureGapM(tourStart, tourEnd) > MAX_LOOP_GAP_M &&
    measureGapM(tourEnd, lineStart) <= MAX_STAGE_GAP_M
  );
}

/** Groups consecutive lines that continue each other, and drops their recording noise. */
async function buildTours(
  lines: GpxLine[],
  slicer: TimeSlicer,
): Promise<Tour[]> {
  const stageGroups: GpxLine[][] = [];
  for (const { name, positions } of lines) {
    const line = { name, positions: await dropOutliers(positions, slicer) };
    const stages = stageGroups.at(-1);
    if (stages && continuesTour(stages, line)) stages.push(line);
    else stageGroups.push([line]);
  }
  const tours: Tour[] = [];
  for (const stages of stageGroups) {
    const positions = await dropClosePositions(
      stages.flatMap((stage) => stage.positions),
      slicer,
    );
    const lengthM = await measureLengthM(positions, slicer);
    tours.push({ stages, positions, lengthM });
  }
  return tours;
}

/** Returns the file's longest tour as one simplified line. Rejects with a GpxError when it has none to ride. */
export async function readTrack(
  document: PickedDocument,
  onProgress?: StreamOptions['onProgress'],
): Promise<Track> {
  if (document.sizeBytes > MAX_GPX_BYTES) {
    throw new GpxError('tooLarge', { sizeBytes: document.sizeBytes });
  }
  const bytes = await document.readBytes();
  const slicer = createTimeSlicer();
  const gpx = await parseGpx(bytes, { slicer, onProgress });
  const tours = await buildTours(gpx.lines, slicer);
  const { stages, positions, lengthM } = tours.reduce((longest, tour) =>
    tour.lengthM > longest.lengthM ? tour : longest,
  );
  if (lengthM < MIN_TRACK_LENGTH_M) throw new GpxError('tooShort');
  if (lengthM > MAX_TRACK_LENGTH_M) throw new GpxError('tooLong', { lengthM });

  const stageName = stages[0]?.name ?? '';
  const names =
    stages.length > 1 ? [gpx.name, stageName] : [stageName, gpx.name];
  const name = names.map(normalizeRouteName).find(Boolean);
  // U+FFFD replaces the bytes that could not be decoded.
  const hasUndecodableName = name?.includes('\uFFFD') ?? false;
  const fileName = normalizeRouteName(document.name.replace(/(.)\.\w+$/, '$1'));
  return {
    name: name && !hasUndecodableName ? name : fileName,
    hasUndecodableName,
    positions: await simplifyLine(positions, SIMPLIFY_TOLERANCE_M, slicer),
    tourCount: tours.length,
  };
}
