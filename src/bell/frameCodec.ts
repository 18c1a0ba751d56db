// The wire format is defined in docs/bell-protocol.md. A value's index in each table below is its wire code.
import type { HazardCategory, Maneuver } from '@/api/types';

import type { Frame, TurnStage } from './frames';

const PROTOCOL_VERSION = 1;

const HEADER_LENGTH = 2;
const MAX_UINT8 = 0xff;
const MAX_UINT16 = 0xffff;
const UNKNOWN_ANGLE = MAX_UINT16;

const FRAME_LAYOUTS = [
  { type: 'turn', code: 0x01, payloadLength: 5 },
  { type: 'bearing', code: 0x02, payloadLength: 4 },
  { type: 'reroute', code: 0x03, payloadLength: 0 },
  { type: 'hazardAhead', code: 0x04, payloadLength: 3 },
  { type: 'arrival', code: 0x05, payloadLength: 0 },
  { type: 'rideEnd', code: 0x06, payloadLength: 0 },
  { type: 'settings', code: 0x07, payloadLength: 2 },
  { type: 'testLight', code: 0x08, payloadLength: 0 },
  { type: 'testSound', code: 0x09, payloadLength: 0 },
  { type: 'ding', code: 0x81, payloadLength: 2 },
] as const;

export const MANEUVERS: readonly Maneuver[] = [
  'depart',
  'turnLeft',
  'turnRight',
  'slightLeft',
  'slightRight',
  'straight',
  'uTurn',
  'roundabout',
  'arrive',
];
export const TURN_STAGES: readonly TurnStage[] = ['far', 'near', 'now'];
export const HAZARD_CATEGORIES: readonly HazardCategory[] = [
  'pothole',
  'roadworks',
  'pedestrians',
  'debris',
  'other',
];

function encodeUint16(value: number): number[] {
  const clamped = Math.min(MAX_UINT16, Math.max(0, Math.round(value)));
  return [clamped & MAX_UINT8, clamped >> 8];
}

function encodeAngle(angleDeg: number | null): number[] {
  return encodeUint16(
    angleDeg === null
      ? UNKNOWN_ANGLE
      : ((Math.round(angleDeg) % 360) + 360) % 360,
  );
}

function encodePayload(frame: Frame): number[] {
  switch (frame.type) {
    case 'turn':
      return [
        MANEUVERS.indexOf(frame.maneuver),
        TURN_STAGES.indexOf(frame.stage),
        ...encodeUint16(frame.distanceM),
        Math.min(MAX_UINT8, frame.roundaboutExit ?? 0),
      ];
    case 'bearing':
      return [
        ...encodeAngle(frame.bearingDeg),
        ...encodeAngle(frame.relativeDeg),
      ];
    case 'hazardAhead':
      return [
        HAZARD_CATEGORIES.indexOf(frame.category),
        ...encodeUint16(frame.distanceM),
      ];
    case 'settings':
      return [frame.brightness, frame.volume];
    case 'ding':
      return encodeUint16(frame.sequence);
    default:
      return [];
  }
}

function decodePayload(type: Frame['type'], payload: DataView): Frame | null {
  switch (type) {
    case 'turn': {
      const maneuver = MANEUVERS[payload.getUint8(0)];
      const stage = TURN_STAGES[payload.getUint8(1)];
      if (!maneuver || !stage) return null;
      return {
        type,
        maneuver,
        stage,
        distanceM: payload.getUint16(2, true),
        roundaboutExit: payload.getUint8(4) || null,
      };
    }
    case 'bearing': {
      const relativeDeg = payload.getUint16(2, true);
      return {
        type,
        bearingDeg: payload.getUint16(0, true),
        relativeDeg: relativeDeg === UNKNOWN_ANGLE ? null : relativeDeg,
      };
    }
    case 'hazardAhead': {
      const category = HAZARD_CATEGORIES[payload.getUint8(0)];
      return category
        ? { type, category, distanceM: payload.getUint16(1, true) }
        : null;
    }
    case 'settings':
      return {
        type,
        brightness: payload.getUint8(0),
        volume: payload.getUint8(1),
      };
    case 'ding':
      return { type, sequence: payload.getUint16(0, true) };
    default:
      return { type };
  }
}

export function encodeFrame(frame: Frame): Uint8Array {
  const layout = FRAME_LAYOUTS.find(({ type }) => type === frame.type);
  if (!layout) throw new Error(`No layout for frame type ${frame.type}`);
  return Uint8Array.from([
    PROTOCOL_VERSION,
    layout.code,
    ...encodePayload(frame),
  ]);
}

/** Returns null for a malformed frame or another protocol version. Trailing bytes are ignored. */
export function decodeFrame(bytes: Uint8Array): Frame | null {
  const layout = FRAME_LAYOUTS.find(({ code }) => code === bytes[1]);
  if (
    bytes[0] !== PROTOCOL_VERSION ||
    !layout ||
    bytes.length < HEADER_LENGTH + layout.payloadLength
  ) {
    return null;
  }
  return decodePayload(
    layout.type,
    new DataView(bytes.buffer, bytes.byteOffset + HEADER_LENGTH),
  );
}
