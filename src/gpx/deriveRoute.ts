import type { Maneuver, Position, Route, Step } from '@/api/types';
import { measureBearingDeg, toCoordinate } from '@/utils/geo';

import { measureOffsetsM } from './trackGeometry';

const CYCLING_SPEED_MPS = 4.5;
/** Headings are measured over this distance, which averages out GPS noise and gradual bends. */
const HEADING_SPAN_M = 30;
/** Of several corners within this distance, only the sharpest is a turn. */
const MIN_TURN_SPACING_M = 35;
const MIN_SLIGHT_TURN_DEG = 35;
const MIN_TURN_DEG = 55;
const MIN_U_TURN_DEG = 150;

interface Vertex {
  index: number;
  position: Position;
  offsetM: number;
}

interface Corner extends Vertex {
  /** Positive to the right, in [-180, 180). */
  angleDeg: number;
}

/** Returns the point HEADING_SPAN_M along the line from `origin`, or null when the line ends first. */
function findSpanEnd(
  vertices: Vertex[],
  origin: Vertex,
  direction: 1 | -1,
): Position | null {
  const targetM = origin.offsetM + direction * HEADING_SPAN_M;
  let near = origin;
  let far = vertices[near.index + direction];
  while (far && direction * (targetM - far.offsetM) > 0) {
    near = far;
    far = vertices[near.index + direction];
  }
  if (!far) return null;
  const fraction = (targetM - near.offsetM) / (far.offsetM - near.offsetM);
  const [nearLon, nearLat] = near.position;
  const [farLon, farLat] = far.position;
  return [
    nearLon + wrapDegrees(farLon - nearLon) * fraction,
    nearLat + (farLat - nearLat) * fraction,
  ];
}

const wrapDegrees = (degrees: number): number => ((degrees + 540) % 360) - 180;

function measureTurnDeg(vertices: Vertex[], vertex: Vertex): number {
  const before = findSpanEnd(vertices, vertex, -1);
  const after = findSpanEnd(vertices, vertex, 1);
  if (!before || !after) return 0;
  const point = toCoordinate(vertex.position);
  return wrapDegrees(
    measureBearingDeg(point, toCoordinate(after)) -
      measureBearingDeg(toCoordinate(before), point),
  );
}

function findTurns(vertices: Vertex[]): Corner[] {
  const turns: Corner[] = [];
  for (const vertex of vertices) {
    const corner = { ...vertex, angleDeg: measureTurnDeg(vertices, vertex) };
    if (Math.abs(corner.angleDeg) < MIN_SLIGHT_TURN_DEG) continue;
    const previous = turns.at(-1);
    const isSameTurn =
      previous &&
      corner.offsetM - previous.offsetM < MIN_TURN_SPACING_M &&
      Math.sign(corner.angleDeg) === Math.sign(previous.angleDeg);
    if (!isSameTurn) {
      turns.push(corner);
    } else if (Math.abs(corner.angleDeg) > Math.abs(previous.angleDeg)) {
      turns[turns.length - 1] = corner;
    }
  }
  return turns;
}

function classifyTurn(angleDeg: number): Maneuver {
  const isRight = angleDeg > 0;
  if (Math.abs(angleDeg) >= MIN_U_TURN_DEG) return 'uTurn';
  if (Math.abs(angleDeg) >= MIN_TURN_DEG) {
    return isRight ? 'turnRight' : 'turnLeft';
  }
  return isRight ? 'slightRight' : 'slightLeft';
}

/** Builds a route from a line's shape alone, so it has no street names and no `sections`. */
export function deriveRoute(positions: Position[]): Route {
  const offsetsM = measureOffsetsM(positions);
  const vertices = positions.map((position, index) => ({
    index,
    position,
    offsetM: offsetsM[index] ?? 0,
  }));
  const maneuvers: [Vertex, Maneuver][] = [
    ...vertices
      .slice(0, 1)
      .map((start): [Vertex, Maneuver] => [start, 'depart']),
    ...findTurns(vertices).map((turn): [Vertex, Maneuver] => [
      turn,
      classifyTurn(turn.angleDeg),
    ]),
    ...vertices.slice(-1).map((end): [Vertex, Maneuver] => [end, 'arrive']),
  ];
  const steps = maneuvers.map(([vertex, maneuver], index): Step => {
    const [next] = maneuvers[index + 1] ?? [vertex];
    return {
      ...toCoordinate(vertex.position),
      maneuver,
      roundaboutExit: null,
      distanceM: Math.round(next.offsetM) - Math.round(vertex.offsetM),
      streetName: '',
      wayType: 'quietStreet',
      travelMode: 'ride',
      geometryIndex: vertex.index,
    };
  });
  const lengthM = offsetsM.at(-1) ?? 0;
  return {
    distanceM: Math.round(lengthM),
    durationS: Math.round(lengthM / CYCLING_SPEED_MPS),
    cycleSharePct: 0,
    geometry: { type: 'LineString', coordinates: positions },
    steps,
    sections: [],
    hazards: [],
  };
}
