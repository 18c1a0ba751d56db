import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import {
  decodeFrame,
  encodeFrame,
  HAZARD_CATEGORIES,
  MANEUVERS,
  TURN_STAGES,
} from './frameCodec';
import type { Frame } from './frames';
import { CHARACTERISTICS } from './gattProfile';

const protocolDocument = readFileSync('docs/bell-protocol.md', 'utf8');

const DOCUMENT_EXAMPLES = [
  ...protocolDocument.matchAll(/^\| `([0-9a-f ]+)` +\| `(\{.*\})`/gm),
].map(([, hex = '', json = '']) => ({
  hex,
  bytes: Uint8Array.from(hex.split(' '), (byte) => parseInt(byte, 16)),
  frame: JSON.parse(json),
}));

const uint16 = fc.nat(0xffff);
const angle = fc.nat(359);
const anyFrame: fc.Arbitrary<Frame> = fc.oneof(
  fc.record({
    type: fc.constant('turn'),
    maneuver: fc.constantFrom(...MANEUVERS),
    stage: fc.constantFrom(...TURN_STAGES),
    distanceM: uint16,
    roundaboutExit: fc.option(fc.integer({ min: 1, max: 255 })),
  }),
  fc.record({
    type: fc.constant('bearing'),
    bearingDeg: angle,
    relativeDeg: fc.option(angle),
  }),
  fc.record({
    type: fc.constant('hazardAhead'),
    category: fc.constantFrom(...HAZARD_CATEGORIES),
    distanceM: uint16,
  }),
  fc.record({
    type: fc.constant('settings'),
    brightness: fc.integer({ min: 1, max: 5 }),
    volume: fc.nat(3),
  }),
  fc.record({ type: fc.constant('ding'), sequence: uint16 }),
  fc.record({
    type: fc.constantFrom(
      'reroute',
      'arrival',
      'rideEnd',
      'testLight',
      'testSound',
    ),
  }),
);

describe('the protocol document', () => {
  test('has an example of all ten frame types', () => {
    expect(new Set(DOCUMENT_EXAMPLES.map(({ frame }) => frame.type)).size).toBe(
      10,
    );
  });

  test.each(DOCUMENT_EXAMPLES)(
    'encodes its example $hex',
    ({ bytes, frame }) => {
      expect(encodeFrame(frame)).toEqual(bytes);
    },
  );

  test.each([...CHARACTERISTICS.command, CHARACTERISTICS.event[1]])(
    'names the UUID %s',
    (uuid) => {
      expect(protocolDocument).toContain(uuid);
    },
  );

  test.each([[MANEUVERS], [HAZARD_CATEGORIES]])(
    'lists the codes %j in order',
    (codes) => {
      expect(protocolDocument).toContain(codes.join(', '));
    },
  );
});

test('every frame survives a round trip', () => {
  fc.assert(
    fc.property(anyFrame, (frame) =>
      expect(decodeFrame(encodeFrame(frame))).toEqual(frame),
    ),
  );
});

test('every frame fits in 20 bytes', () => {
  fc.assert(fc.property(anyFrame, (frame) => encodeFrame(frame).length <= 20));
});

test('a truncated frame decodes to null', () => {
  fc.assert(
    fc.property(
      anyFrame,
      (frame) => decodeFrame(encodeFrame(frame).slice(0, -1)) === null,
    ),
  );
});

test('arbitrary payloads never throw', () => {
  fc.assert(
    fc.property(
      fc.nat(10),
      fc.uint8Array({ maxLength: 18 }),
      (type, payload) => {
        expect(() =>
          decodeFrame(Uint8Array.of(1, type, ...payload)),
        ).not.toThrow();
      },
    ),
  );
});

test('a frame of another version decodes to null', () => {
  expect(decodeFrame(Uint8Array.of(2, 0x81, 1, 0))).toBeNull();
});

test('angles wrap into 0 to 359', () => {
  expect(
    decodeFrame(
      encodeFrame({ type: 'bearing', bearingDeg: 359.7, relativeDeg: -90 }),
    ),
  ).toEqual({ type: 'bearing', bearingDeg: 0, relativeDeg: 270 });
});

test('a distance saturates instead of wrapping', () => {
  expect(
    decodeFrame(
      encodeFrame({
        type: 'hazardAhead',
        category: 'other',
        distanceM: 70_000,
      }),
    ),
  ).toMatchObject({ distanceM: 65_535 });
});
