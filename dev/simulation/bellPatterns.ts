// The patterns of docs/bell-protocol.md, as the simulated bell shows and plays them.
import type { Maneuver } from '@/api/types';
import { LED_COUNT, type Frame } from '@/bell/frames';

export interface BellPattern {
  /** Indexes clockwise from the front. */
  leds: number[];
  color: string;
  /** The pitch of each chime in turn. */
  tonesHz: number[];
}

const ALL_LEDS = Array.from({ length: LED_COUNT }, (_, index) => index);
const COLORS = {
  blue: '#4D94FF',
  white: '#FFFFFF',
  amber: '#FFB020',
  green: '#3FD98F',
  violet: '#B58CFF',
};
const TONES_HZ = { low: 523, middle: 659, high: 880 };
const CHIME_COUNTS = { far: 1, near: 2, now: 3 };

const MANEUVER_PATTERNS: Record<Maneuver, { leds: number[]; toneHz: number }> =
  {
    depart: { leds: [11, 0, 1], toneHz: TONES_HZ.middle },
    straight: { leds: [11, 0, 1], toneHz: TONES_HZ.middle },
    slightRight: { leds: [1, 2], toneHz: TONES_HZ.high },
    turnRight: { leds: [2, 3, 4], toneHz: TONES_HZ.high },
    uTurn: { leds: [5, 6, 7], toneHz: TONES_HZ.middle },
    turnLeft: { leds: [8, 9, 10], toneHz: TONES_HZ.low },
    slightLeft: { leds: [10, 11], toneHz: TONES_HZ.low },
    roundabout: { leds: ALL_LEDS, toneHz: TONES_HZ.middle },
    arrive: { leds: [0, 3, 6, 9], toneHz: TONES_HZ.middle },
  };

/** Returns null for a frame that changes neither light nor sound. */
export function getBellPattern(frame: Frame): BellPattern | null {
  const { low, middle, high } = TONES_HZ;
  switch (frame.type) {
    case 'turn': {
      const { leds, toneHz } = MANEUVER_PATTERNS[frame.maneuver];
      return {
        leds: frame.roundaboutExit
          ? ALL_LEDS.filter((index) => index % 2 === 0).slice(
              0,
              frame.roundaboutExit,
            )
          : leds,
        color: COLORS.blue,
        tonesHz: Array(CHIME_COUNTS[frame.stage]).fill(toneHz),
      };
    }
    case 'bearing':
      return {
        leds:
          frame.relativeDeg === null
            ? []
            : [Math.round((frame.relativeDeg / 360) * LED_COUNT) % LED_COUNT],
        color: COLORS.white,
        tonesHz: [],
      };
    case 'reroute':
      return {
        leds: ALL_LEDS,
        color: COLORS.violet,
        tonesHz: [high, middle, low],
      };
    case 'hazardAhead':
      return {
        leds: ALL_LEDS,
        color: COLORS.amber,
        tonesHz: [high, low, high, low],
      };
    case 'arrival':
      return {
        leds: ALL_LEDS,
        color: COLORS.green,
        tonesHz: [low, middle, high],
      };
    case 'rideEnd':
      return { leds: [], color: COLORS.white, tonesHz: [] };
    case 'testLight':
      return { leds: ALL_LEDS, color: COLORS.white, tonesHz: [] };
    case 'testSound':
      return { leds: [], color: COLORS.white, tonesHz: [low, middle, high] };
    default:
      return null;
  }
}
