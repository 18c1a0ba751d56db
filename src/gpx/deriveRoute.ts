import type { Maneuver, Position, Route, Step } from '@/api/types';
import {
  getRouteLine,
  locateOffset,
  measureLineBearingDeg,
  measureTurnDeg,
  type RouteLine,
} from '@/guidance/routeLine';
import { classifyTurn } from '@/guidance/spliceRoute';

const CYCLING_SPEED_MPS = 4.5;
/** Headings are measured over this distance, which averages out GPS noise and gradual bends. */
const HEADING_SPAN_M = 40;
/** Of several corners to the same side within this distance, only the sharpest is a turn. */
const MIN_TURN_SPACING_M = 45;
/** A line cannot tell a bend from a fork, so gentler changes of heading get no step. */
const MIN_TURN_DEG = 35;

interface Vertex {
  geometryIndex: number;
  offsetM: number;
}

interface Corner extends Vertex {
  turnDeg: number;
}

/** Leaves out both ends of the line, where a recording wanders about. */
function findCorners(line: RouteLine): Corner[] {
  return line.segments.flatMap(({ startOffsetM: offsetM }, geometryIndex) => {
    const fromM = offsetM - HEADING_SPAN_M;
    const toM = offsetM + HEADING_SPAN_M;
    if (fromM < 0 || toM > line.lengthM) return [];
    const turnDeg = measureTurnDeg(
      measureLineBearingDeg(line, { fromM, toM: offsetM }),
      measureLineBearingDeg(line, { fromM: offsetM, toM }),
    );
    return Math.abs(turnDeg) < MIN_TURN_DEG
      ? []
      : [{ geometryIndex, offsetM, turnDeg }];
  });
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

function buildSteps(line: RouteLine): Step[] {
  const vertices: (Vertex & { maneuver: Maneuver })[] = [
    { maneuver: 'depart', geometryIndex: 0, offsetM: 0 },
    ...mergeCorners(findCorners(line)).map((turn) => ({
      ...turn,
      maneuver: classifyTurn(turn.turnDeg),
    })),
    {
      maneuver: 'arrive',
      geometryIndex: line.segments.length - 1,
      offsetM: line.lengthM,
    },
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

/** Builds a route from a line's shape alone, so it has no street names and no `sections`. */
export function deriveRoute(positions: Position[]): Route {
  const shape: Route = {
    distanceM: 0,
    durationS: 0,
    cycleSharePct: 0,
    geometry: { type: 'LineString', coordinates: positions },
    steps: [],
    sections: [],
    hazards: [],
  };
  const line = getRouteLine(shape);
  return {
    ...shape,
    distanceM: Math.round(line.lengthM),
    durationS: Math.round(line.lengthM / CYCLING_SPEED_MPS),
    steps: buildSteps(line),
  };
}
