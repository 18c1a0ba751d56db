import type { Step } from '@/api/types';
import { i18n } from '@/i18n';
import { roundDistance, type Units } from '@/utils/format';

import type { Cue, TurnCue } from './types';

/** Metres and feet are spoken in round figures, so a prompt that is a little late still says "150". */
const SPOKEN_STEP = 50;
const MIN_ROUNDED_VALUE = 40;

export const capitalize = (text: string): string =>
  text.charAt(0).toUpperCase() + text.slice(1);

export const joinSentences = (phrases: string[]): string =>
  phrases
    .map((phrase) => i18n.t('guidance.sentence', { text: capitalize(phrase) }))
    .join(' ');

export function describeDistance(distanceM: number, units: Units): string {
  const { value, unit } = roundDistance(distanceM, units);
  if (unit === 'm' || unit === 'ft') {
    const step = value < MIN_ROUNDED_VALUE ? 1 : SPOKEN_STEP;
    return i18n.t(`guidance.distances.${unit}`, {
      value: Math.round(value / step) * step,
    });
  }
  if (unit === 'mi' && value <= 0.3)
    return i18n.t('guidance.distances.quarterMile');
  if (unit === 'mi' && value === 0.5)
    return i18n.t('guidance.distances.halfMile');
  return i18n.t(`guidance.distances.${unit}`, { count: value });
}

function describeDirection(bearingDeg: number): string {
  const directions = i18n.t('guidance.directions', { returnObjects: true });
  const index = Math.round((bearingDeg / 360) * directions.length);
  return directions[index] ?? directions[0];
}

export function describeManeuver({ maneuver, roundaboutExit }: Step): string {
  if (maneuver !== 'roundabout' || !roundaboutExit)
    return i18n.t(`guidance.maneuvers.${maneuver}`);
  const ordinals = i18n.t('guidance.ordinals', { returnObjects: true });
  const ordinal = ordinals[roundaboutExit - 1];
  return ordinal
    ? i18n.t('guidance.roundaboutExit', { ordinal })
    : i18n.t('guidance.roundaboutExitNumber', { exit: roundaboutExit });
}

function addWay(instruction: string, step: Step, isAlong: boolean): string {
  const { streetName, wayType, maneuver, travelMode } = step;
  if (maneuver === 'arrive' || travelMode === 'ferry') return instruction;
  const isPath = wayType === 'cycleway' || wayType === 'footway';
  const way =
    streetName || (isPath ? i18n.t(`guidance.unnamedWays.${wayType}`) : '');
  if (!way) return instruction;
  return i18n.t(isAlong ? 'guidance.alongWay' : 'guidance.ontoWay', {
    instruction,
    way,
  });
}

function addTravelMode(
  instruction: string,
  { travelMode, maneuver }: Step,
  previousTravelMode: Step['travelMode'],
): string {
  if (travelMode === previousTravelMode || maneuver === 'arrive')
    return instruction;
  return i18n.t('guidance.withTravelMode', {
    instruction,
    travelMode: i18n.t(`guidance.travelModes.${travelMode}`),
  });
}

/** Returns the whole instruction, such as "turn left onto Mill Lane and walk your bike". */
export function describeStep(
  step: Step,
  previousTravelMode: Step['travelMode'],
): string {
  return addTravelMode(
    addWay(describeManeuver(step), step, step.maneuver === 'depart'),
    step,
    previousTravelMode,
  );
}

/** The prompt at the turn is short, so that it ends before the junction. */
function describeTurn(cue: TurnCue, units: Units): string {
  const { stage, step, previousTravelMode, thenStep, distanceM } = cue;
  const instruction =
    step.maneuver === 'arrive'
      ? i18n.t('guidance.willArrive')
      : stage === 'now'
        ? addTravelMode(describeManeuver(step), step, previousTravelMode)
        : describeStep(step, previousTravelMode);
  const chained =
    thenStep && stage !== 'far'
      ? i18n.t('guidance.then', {
          instruction,
          next: describeManeuver(thenStep),
        })
      : instruction;
  return stage === 'now'
    ? chained
    : i18n.t('guidance.inDistance', {
        distance: describeDistance(distanceM, units),
        instruction: chained,
      });
}

interface SpeechContext {
  units: Units;
  isOnline: boolean;
  destinationName: string;
}

/** Returns the phrases that the voice says for `cue`; some cues have none. */
export function describeCue(
  cue: Cue,
  { units, isOnline, destinationName }: SpeechContext,
): string[] {
  switch (cue.type) {
    case 'turn':
      return [describeTurn(cue, units)];
    case 'depart': {
      const head = i18n.t('guidance.head', {
        direction: describeDirection(cue.bearingDeg),
      });
      return [
        addTravelMode(addWay(head, cue.step, true), cue.step, 'ride'),
        ...(cue.turn ? [describeTurn(cue.turn, units)] : []),
      ];
    }
    case 'followCompass':
      return [
        i18n.t('guidance.compass', {
          name: cue.isToRoute ? i18n.t('guidance.theRoute') : destinationName,
          distance: describeDistance(cue.distanceM, units),
          direction: describeDirection(cue.bearingDeg),
        }),
      ];
    case 'offRoute':
      return [i18n.t(isOnline ? 'guidance.rerouting' : 'guidance.offline')];
    case 'hazardAhead':
      return [i18n.t(`guidance.hazards.${cue.category}`)];
    case 'arrival':
      return [i18n.t('guidance.arrival', { name: destinationName })];
    case 'wrongWay':
    case 'rejoined':
    case 'gpsLost':
      return [i18n.t(`guidance.${cue.type}`)];
    case 'bearing':
    case 'routeRequest':
      return [];
  }
}
