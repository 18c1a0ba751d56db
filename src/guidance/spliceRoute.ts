import type { Maneuver, Route, Step } from '@/api/types';
import { measureTurnDeg } from '@/utils/geo';

import {
  findSegmentIndex,
  getRouteLine,
  locateOffset,
  measureLineBearingDeg,
  sliceLine,
} from './routeLine';

const BEARING_CHORD_M = 15;

/** The greatest angle of each manoeuvre, with its left and right form. A sharper one is a U-turn. */
const MANEUVERS_BY_ANGLE = [
  { maxDeg: 25, left: 'straight', right: 'straight' },
  { maxDeg: 55, left: 'slightLeft', right: 'slightRight' },
  { maxDeg: 155, left: 'turnLeft', right: 'turnRight' },
] as const;

export function classifyTurn(turnDeg: number): Maneuver {
  const sides = MANEUVERS_BY_ANGLE.find(
    ({ maxDeg }) => Math.abs(turnDeg) <= maxDeg,
  );
  return sides?.[turnDeg < 0 ? 'left' : 'right'] ?? 'uTurn';
}

function classifyJoin(
  approach: Route,
  route: Route,
  offsetM: number,
): Maneuver {
  const approachLine = getRouteLine(approach);
  return classifyTurn(
    measureTurnDeg(
      measureLineBearingDeg(approachLine, {
        fromM: approachLine.lengthM - BEARING_CHORD_M,
        toM: approachLine.lengthM,
      }),
      measureLineBearingDeg(getRouteLine(route), {
        fromM: offsetM,
        toM: offsetM + BEARING_CHORD_M,
      }),
    ),
  );
}

/** Returns `approach`, followed by `route` from `offsetM` on. */
export function spliceRoute(
  approach: Route,
  route: Route,
  offsetM: number,
): Route {
  const line = getRouteLine(route);
  const remainingM = line.lengthM - offsetM;
  const nextStepIndex = line.stepOffsetsM.findIndex(
    (stepOffsetM) => stepOffsetM > offsetM,
  );
  const joinedStep = route.steps[nextStepIndex - 1];
  if (!joinedStep) return approach;

  const cutIndex = findSegmentIndex(line, offsetM);
  const joinIndex = approach.geometry.coordinates.length;
  const shiftIndex = (index: number): number =>
    joinIndex + Math.max(0, index - cutIndex);

  const joinStep: Step = {
    ...joinedStep,
    ...locateOffset(line, offsetM),
    maneuver: classifyJoin(approach, route, offsetM),
    roundaboutExit: null,
    distanceM: Math.round((line.stepOffsetsM[nextStepIndex] ?? 0) - offsetM),
    geometryIndex: joinIndex,
  };
  return {
    ...route,
    distanceM: Math.round(approach.distanceM + remainingM),
    durationS: Math.round(
      approach.durationS + (route.durationS * remainingM) / line.lengthM,
    ),
    geometry: {
      ...route.geometry,
      coordinates: [
        ...approach.geometry.coordinates,
        ...sliceLine(line, { fromM: offsetM, toM: line.lengthM }),
      ],
    },
    steps: [
      ...approach.steps.slice(0, -1),
      ...(joinStep.maneuver === 'straight' ? [] : [joinStep]),
      ...route.steps.slice(nextStepIndex).map((step) => ({
        ...step,
        geometryIndex: shiftIndex(step.geometryIndex),
      })),
    ],
    sections: [
      ...approach.sections,
      ...route.sections
        .filter(({ endIndex }) => endIndex > cutIndex)
        .map((section) => ({
          ...section,
          startIndex: shiftIndex(section.startIndex),
          endIndex: shiftIndex(section.endIndex),
        })),
    ],
    hazards: [
      ...approach.hazards,
      ...route.hazards.filter(({ id }) =>
        approach.hazards.every((hazard) => hazard.id !== id),
      ),
    ],
  };
}
