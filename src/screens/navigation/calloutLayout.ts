// Places the street names of the next turns on the heading-up map. Points are on the screen, with y downward.
import { degreesToRadians } from '@turf/helpers';

import type { Coordinate, Step } from '@/api/types';
import { getMercatorResolution, type Size } from '@/components/map/camera';
import { DESTINATION_MARKER_SIZE } from '@/components/map/DestinationMarker';
import type { RiderPose } from '@/guidance/display';
import { getRouteLine, locateOffset } from '@/guidance/routeLine';
import type { Tracking } from '@/guidance/types';
import type { Point } from '@/services/map';
import { measureBearingDeg, measureDistanceM } from '@/utils/geo';
import { findMinimum } from '@/utils/math';

import { PUCK_SIZE } from './RiderPuck';

/** From the junction to the callout's edge. */
export const CALLOUT_GAP = 16;

const MAX_CALLOUT_COUNT = 2;
const MAX_SINGLE_LINE_LENGTH = 16;
const ROUTE_SAMPLE_SPACING = 8;
const ROUTE_SAMPLE_COUNT = 200;
const ROUTE_CLEARANCE = 8;

/** From a junction to its callout after a right turn, best first. A left turn mirrors them. */
const DIRECTIONS: Point[] = [
  { x: 1, y: -1 },
  { x: 0, y: -1 },
  { x: -1, y: -1 },
  { x: -1, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: -1, y: 1 },
];

export interface NamedTurn {
  step: Step;
  text: string;
}

export interface Callout extends NamedTurn {
  size: Size;
  /** Each component is -1, 0 or 1. */
  direction: Point;
}

/** `x` and `y` are its centre. */
type Box = Point & Size;

export interface MapFrame {
  pose: RiderPose;
  zoom: number;
  /** The map between the banner and the ride panel. */
  visibleBox: Box;
  riderPoint: Point;
}

/** Breaks a long name at the space nearest its middle. Text that wraps by itself leaves its box too wide. */
function breakLine(name: string): string {
  if (name.length <= MAX_SINGLE_LINE_LENGTH) return name;
  const middle = name.length / 2;
  const index = findMinimum(
    [...name.matchAll(/ /g)].map((match) => match.index),
    (spaceIndex) => Math.abs(spaceIndex - middle),
  );
  return index ? `${name.slice(0, index)}\n${name.slice(index + 1)}` : name;
}

/** Returns those of the next two turns that lead onto a named street, each name once. */
export function listNamedTurns(tracking: Tracking | null): NamedTurn[] {
  if (tracking?.status !== 'onRoute') return [];
  const { route, stepIndex } = tracking;
  const steps = route.steps.slice(stepIndex, stepIndex + MAX_CALLOUT_COUNT);
  return steps
    .filter(
      ({ maneuver, streetName }, index) =>
        streetName !== '' &&
        maneuver !== 'arrive' &&
        streetName !== steps[index - 1]?.streetName,
    )
    .map((step) => ({ step, text: breakLine(step.streetName) }));
}

const getMetresPerPoint = ({ pose, zoom }: MapFrame): number =>
  getMercatorResolution(zoom) * Math.cos(degreesToRadians(pose.lat));

export function projectToScreen(
  frame: MapFrame,
  coordinate: Coordinate,
): Point {
  const { pose, riderPoint } = frame;
  const distance =
    measureDistanceM(pose, coordinate) / getMetresPerPoint(frame);
  const angleRad = degreesToRadians(
    measureBearingDeg(pose, coordinate) - pose.headingDeg,
  );
  return {
    x: riderPoint.x + distance * Math.sin(angleRad),
    y: riderPoint.y - distance * Math.cos(angleRad),
  };
}

const createSquare = (center: Point, side: number): Box => ({
  ...center,
  width: side,
  height: side,
});

export function getCalloutBox(
  frame: MapFrame,
  { step, size, direction }: Callout,
): Box {
  const junction = projectToScreen(frame, step);
  return {
    ...size,
    x: junction.x + direction.x * (size.width / 2 + CALLOUT_GAP),
    y: junction.y + direction.y * (size.height / 2 + CALLOUT_GAP),
  };
}

const areOverlapping = (first: Box, second: Box): boolean =>
  2 * Math.abs(first.x - second.x) < first.width + second.width &&
  2 * Math.abs(first.y - second.y) < first.height + second.height;

const isInside = (inner: Box, outer: Box): boolean =>
  2 * Math.abs(inner.x - outer.x) <= outer.width - inner.width &&
  2 * Math.abs(inner.y - outer.y) <= outer.height - inner.height;

/** Returns boxes over the rider, the route ahead and the pin at its end. */
function listObstacles(frame: MapFrame, { route, offsetM }: Tracking): Box[] {
  const line = getRouteLine(route);
  const spacingM = ROUTE_SAMPLE_SPACING * getMetresPerPoint(frame);
  const projectOffset = (atM: number): Point =>
    projectToScreen(frame, locateOffset(line, atM));
  const end = projectOffset(line.lengthM);
  return [
    createSquare(frame.riderPoint, PUCK_SIZE),
    createSquare(
      { x: end.x, y: end.y - DESTINATION_MARKER_SIZE / 2 },
      DESTINATION_MARKER_SIZE,
    ),
    ...Array.from({ length: ROUTE_SAMPLE_COUNT }, (_, index) =>
      createSquare(
        projectOffset(offsetM + index * spacingM),
        2 * ROUTE_CLEARANCE,
      ),
    ),
  ];
}

/**
 * Returns the turns' callouts up to the first that has no size or no free space: a later name alone would
 * be mistaken for the next. One in `previous` keeps its direction and identity while its space is free.
 */
export function layOutCallouts(
  frame: MapFrame,
  tracking: Tracking,
  sizesByText: Record<string, Size>,
  previous: Callout[],
): Callout[] {
  const callouts: Callout[] = [];
  const obstacles: Box[] = [];
  for (const turn of listNamedTurns(tracking)) {
    const size = sizesByText[turn.text];
    const junction = createSquare(projectToScreen(frame, turn.step), 0);
    if (!size || !isInside(junction, frame.visibleBox)) break;
    // Sampling the route is the main cost, and most fixes have no junction in view.
    if (callouts.length === 0)
      obstacles.push(...listObstacles(frame, tracking));
    const isLeft = ['turnLeft', 'slightLeft'].includes(turn.step.maneuver);
    const candidates = [
      ...previous.filter(
        (callout) => callout.step === turn.step && callout.size === size,
      ),
      ...DIRECTIONS.map(({ x, y }) => ({
        ...turn,
        size,
        direction: { x: isLeft ? -x : x, y },
      })),
    ];
    const callout = candidates.find((candidate) => {
      const box = getCalloutBox(frame, candidate);
      return (
        isInside(box, frame.visibleBox) &&
        !obstacles.some((obstacle) => areOverlapping(box, obstacle))
      );
    });
    if (!callout) break;
    callouts.push(callout);
    obstacles.push(getCalloutBox(frame, callout));
  }
  return callouts;
}
