import type { Position } from '@/api/types';

import {
  formatGpx,
  formatPoints,
  formatTrack,
} from '../../test/support/gpxFixtures';
import { GpxError } from './gpxError';
import { parseGpx } from './parseGpx';

const POSITIONS: Position[] = [
  [5.12, 52.09],
  [5.13, 52.1],
];
const LINE = { name: 'Café', positions: POSITIONS };
const PLAIN = formatGpx(formatTrack(POSITIONS, 'Café'));
const RECORDED = formatGpx(`
  <trk><name>Café</name><trkseg>
    <trkpt lat="52.09" lon="5.12"><ele>3</ele>
      <extensions><gpxtpx:TrackPointExtension><gpxtpx:hr>120</gpxtpx:hr></gpxtpx:TrackPointExtension></extensions>
    </trkpt>
    <trkpt lon='5.13' lat=' 52.1 '><name>Summit</name></trkpt>
    <extensions><other:name>Segment</other:name></extensions>
  </trkseg></trk>`);

const parseText = (text: string) => parseGpx(Buffer.from(text));

test.each([
  ['GPX 1.1', PLAIN],
  ['GPX 1.0', PLAIN.replace('"1.1"', '"1.0"').replace('GPX/1/1', 'GPX/1/0')],
  ['extensions, swapped attributes and single quotes', RECORDED],
  [
    'namespace prefixes',
    RECORDED.replace(/<(\/?)(\w+[\s>])/g, '<$1g:$2').replace(
      'xmlns=',
      'xmlns:g=',
    ),
  ],
  ['a byte-order mark', `\uFEFF${PLAIN}`],
  ['blank lines before the declaration', `\r\n\r\n${PLAIN}`],
  ['no declaration', PLAIN.replace(/<\?.*\?>/, '')],
  ['a UTF-16 declaration on UTF-8 text', PLAIN.replace('UTF-8', 'utf-16')],
  ['a character reference', PLAIN.replace('é', '&#233;')],
  ['a CDATA name', PLAIN.replace('Café', '<![CDATA[Café]]>')],
  [
    'a comment that holds a point',
    PLAIN.replace('<trkseg>', '<trkseg><!-- <trkpt lat="1" lon="1"/> -->'),
  ],
  [
    'several segments',
    PLAIN.replace('/><trkpt', '/></trkseg><trkseg/><trkseg><trkpt'),
  ],
  [
    'a point logged with no fix',
    PLAIN.replace('<trkseg>', '<trkseg><trkpt lat="0" lon="0"/>'),
  ],
  [
    'a route',
    formatGpx(
      `<rte><name>Café</name>${formatPoints('rtept', POSITIONS)}</rte>`,
    ),
  ],
  [
    'a route beside the track',
    PLAIN.replace(
      '<trk>',
      `<rte>${formatPoints('rtept', [
        [1, 1],
        [2, 2],
      ])}</rte><trk>`,
    ),
  ],
])('a file with %s gives its line', (_description, text) => {
  expect(parseText(text).lines).toEqual([LINE]);
});

test('a file in ISO-8859-1 gives its positions', () => {
  const bytes = Buffer.from(PLAIN.replace('UTF-8', 'ISO-8859-1'), 'latin1');
  expect(parseGpx(bytes).lines[0]?.positions).toEqual(POSITIONS);
});

test('a file in UTF-16 is refused', () => {
  const bytes = Buffer.from(`\uFEFF${PLAIN}`, 'utf16le');
  expect(() => parseGpx(bytes)).toThrow(new GpxError('notGpx'));
});

test('a Garmin route includes the points between its route points', () => {
  const text = formatGpx(`<rte>
    <rtept lat="1" lon="1"><extensions><gpxx:RoutePointExtension>
      <gpxx:rpt lat="1" lon="2"/>
    </gpxx:RoutePointExtension></extensions></rtept>
    <rtept lat="2" lon="2"/></rte>`);
  expect(parseText(text).lines[0]?.positions).toEqual([
    [1, 1],
    [2, 1],
    [2, 2],
  ]);
});

test.each([
  ['GPX 1.1', '<metadata><name>007</name></metadata>'],
  ['GPX 1.0', '<name>007</name>'],
])('the document name of %s stays text', (_version, header) => {
  expect(parseText(formatGpx(header + formatTrack(POSITIONS))).name).toBe(
    '007',
  );
});

test.each([
  ['no bytes', '', 'empty'],
  ['a zip archive', 'PK\u0003\u0004route.gpx', 'notGpx'],
  ['another XML format', '<kml><Document/></kml>', 'notGpx'],
  ['a web page that quotes GPX', `<html><pre><gpx/></pre></html>`, 'notGpx'],
  ['mismatched tags', PLAIN.replace('</trkseg>', '</trk>'), 'damaged'],
  ['an unclosed point', RECORDED.replace('</trkpt>', ''), 'damaged'],
  [
    'deep nesting',
    formatGpx('<a>'.repeat(500) + '</a>'.repeat(500)),
    'damaged',
  ],
  [
    'an entity declaration',
    PLAIN.replace(
      '<gpx',
      '<!DOCTYPE gpx [<!ENTITY a "b"><!ENTITY c "&a;&a;">]><gpx',
    ),
    'damaged',
  ],
  ['only waypoints', formatGpx(formatPoints('wpt', POSITIONS)), 'noLine'],
  ['one track point', formatGpx(formatTrack([[5, 52]])), 'noLine'],
  ['no content', '<gpx/>', 'noLine'],
] as const)('a file with %s is refused', (_description, text, code) => {
  expect(() => parseText(text)).toThrow(new GpxError(code));
});

test.each(['lat="52,1"', 'lat="91"', 'lat=""', ''])(
  'a point with [%s] is refused by its number',
  (attribute) => {
    expect(() => parseText(PLAIN.replace('lat="52.1"', attribute))).toThrow(
      new GpxError('invalidPoint', { pointNumber: 2 }),
    );
  },
);

test('a file that is cut short anywhere is refused as damaged', () => {
  for (
    let length = RECORDED.indexOf('<trk>');
    length < RECORDED.length;
    length++
  ) {
    expect(() => parseText(RECORDED.slice(0, length))).toThrow(
      new GpxError('damaged'),
    );
  }
});
