import type { Maneuver, Position, Route, Step } from '@/api/types';
import {
  findSegmentIndex,
  getRouteLine,
  locateOffset,
  measureLineBearingDeg,
  sliceLine,
  type OffsetRange,
  type RouteLine,
} from '@/guidance/routeLine';
import { classifyTurn } from '@/guidance/spliceRoute';
import { measureTurnDeg } from '@/utils/geo';

import { createTimeSlicer, type TimeSlicer } from './timeSlicer';

const CYCLING_SPEED_MPS = 4.5;
/** Headings are measured over this distance, which averages out GPS noise and gradual bends. */
const HEADING_SPAN_M = 40;
/** Of several corners to the same side within this distance, only the sharpest is a turn. */
const MIN_TURN_SPACING_M = 45;
/** A line cannot tell a bend from a fork, so gentler changes of heading get no step. */
const MIN_TURN_DEG = 35;

const EMPTY_ROUTE: Omit<Route, 'geometry'> = {
  distanceM: 0,
  durationS: 0,
  cycleSharePct: 0,
  steps: [],
  sections: [],
  hazards: [],
};

interface Vertex {
  geometryIndex: number;
  offsetM: number;
}

interface Corner extends Vertex {
  turnDeg: number;
}

/** Returns the corners in `range`, but none at the ends of the line, where a recording wanders about. */
async function findCorners(
  line: RouteLine,
  range: OffsetRange,
  slicer: TimeSlicer,
): Promise<Corner[]> {
  const corners: Corner[] = [];
  await slicer.forEach(
    line.segments,
    ({ startOffsetM: offsetM }, geometryIndex) => {
      const fromM = offsetM - HEADING_SPAN_M;
      const toM = offsetM + HEADING_SPAN_M;
      const isInRange = range.fromM < offsetM && offsetM < range.toM;
      if (!isInRange || fromM < 0 || toM > line.lengthM) return;
      const turnDeg = measureTurnDeg(
        measureLineBearingDeg(line, { fromM, toM: offsetM }),
        measureLineBearingDeg(line, { fromM: offsetM, toM }),
      );
      if (Math.abs(turnDeg) >= MIN_TURN_DEG)
        corners.push({ geometryIndex, offsetM, turnDeg });
    },
  );
  return corners;
}

function isSameTurn(first: Corner, second: Corner): boolean {
  // The side of a U-turn is arbitrary.
  const hasUTurn = [first, second].some(
    ({ turnDeg }) => classifyTurn(turnDeg) === 'uTurn',
  );
  return (
    second.offsetM - first.offsetM < MIN_TURN_SPACING_M &&
    (hasUTurn || Math.sign(first.turnDeg) === Math.sign(second.turnDeg))
  );
}

function mergeCorners(corners: Corner[]): Corner[] {
  const turns: Corner[] = [];
  for (const corner of corners) {
    const previous = turns.at(-1);
    if (!previous || !isSameTurn(previous, corner)) {
      turns.push(corner);
    } else if (Math.abs(corner.turnDeg) > Math.abs(previous.turnDeg)) {
      turns[turns.length - 1] = corner;
    }
  }
  return turns;
}

function buildSteps(
  line: RouteLine,
  range: OffsetRange,
  corners: Corner[],
  endIndex: number,
): Step[] {
  const startIndex = findSegmentIndex(line, range.fromM);
  const turns = mergeCorners(corners).map(
    ({ geometryIndex, offsetM, turnDeg }) => ({
      maneuver: classifyTurn(turnDeg),
      geometryIndex: geometryIndex - startIndex,
      offsetM,
    }),
  );
  const vertices: (Vertex & { maneuver: Maneuver })[] = [
    { maneuver: 'depart', geometryIndex: 0, offsetM: range.fromM },
    ...turns,
    { maneuver: 'arrive', geometryIndex: endIndex, offsetM: range.toM },
  ];
  return vertices.map(({ maneuver, geometryIndex, offsetM }, index) => {
    const endOffsetM = vertices[index + 1]?.offsetM ?? offsetM;
    return {
      ...locateOffset(line, offsetM),
      maneuver,
      geometryIndex,
      distanceM: Math.round(endOffsetM) - Math.round(offsetM),
      roundaboutExit: null,
      streetName: '',
      wayType: 'unknown',
      travelMode: 'ride',
    };
  });
}

/** Builds a route along `range` of `line` from its shape alone, so it has no street names and no `sections`. */
export async function derivePartialRoute(
  line: RouteLine,
  range: OffsetRange,
  slicer: TimeSlicer,
): Promise<Route> {
  const corners = await findCorners(line, range, slicer);
  const coordinates = sliceLine(line, range);
  const lengthM = range.toM - range.fromM;
  return {
    ...EMPTY_ROUTE,
    distanceM: Math.round(lengthM),
    durationS: Math.round(lengthM / CYCLING_SPEED_MPS),
    geometry: { type: 'LineString', coordinates },
    steps: buildSteps(line, range, corners, coordinates.length - 1),
  };
}

export function deriveRoute(coordinates: Position[]): Promise<Route> {
  const slicer = createTimeSlicer();
  const line = getRouteLine({
    ...EMPTY_ROUTE,
    geometry: { type: 'LineString', coordinates },
  });
  return derivePartialRoute(line, { fromM: 0, toM: line.lengthM }, slicer);
}
