import type { Position } from '@/api/types';

import {
  formatGpx,
  formatPoints,
  formatTrack,
} from '../../test/support/gpxFixtures';
import { GpxError } from './gpxError';
import { parseGpx } from './parseGpx';
import { MIN_CHUNK_BYTES } from './streamXml';
import { createTimeSlicer } from './timeSlicer';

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

const parseBytes = (bytes: Uint8Array) =>
  parseGpx(bytes, { slicer: createTimeSlicer() });
const parseText = (text: string) => parseBytes(Buffer.from(text));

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
  ['text after the root element', `${PLAIN}\u0000\u0000`],
  [
    'a long comment',
    PLAIN.replace('<trk>', `<!--${'<trkpt/>'.repeat(50_000)}--><trk>`),
  ],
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
])('a file with %s gives its line', async (_description, text) => {
  expect((await parseText(text)).lines).toEqual([LINE]);
});

test('a file in ISO-8859-1 gives its positions', async () => {
  const bytes = Buffer.from(PLAIN.replace('UTF-8', 'ISO-8859-1'), 'latin1');
  expect((await parseBytes(bytes)).lines[0]?.positions).toEqual(POSITIONS);
});

test('a file in UTF-16 is refused', async () => {
  const bytes = Buffer.from(`\uFEFF${PLAIN}`, 'utf16le');
  await expect(parseBytes(bytes)).rejects.toThrow(new GpxError('notGpx'));
});

test('a Garmin route includes the points between its route points', async () => {
  const text = formatGpx(`<rte>
    <rtept lat="1" lon="1"><extensions><gpxx:RoutePointExtension>
      <gpxx:rpt lat="1" lon="2"/>
    </gpxx:RoutePointExtension></extensions></rtept>
    <rtept lat="2" lon="2"/></rte>`);
  expect((await parseText(text)).lines[0]?.positions).toEqual([
    [1, 1],
    [2, 1],
    [2, 2],
  ]);
});

test.each([
  ['GPX 1.1', '<metadata><name>007</name></metadata>'],
  ['GPX 1.0', '<name>007</name>'],
])('the document name of %s stays text', async (_version, header) => {
  expect(
    (await parseText(formatGpx(header + formatTrack(POSITIONS)))).name,
  ).toBe('007');
});

test.each([
  ['no bytes', '', 'empty'],
  ['a zip archive', 'PK\u0003\u0004route.gpx', 'notGpx'],
  ['another XML format', '<kml><Document/></kml>', 'notGpx'],
  ['a web page that quotes GPX', `<html><pre><gpx/></pre></html>`, 'notGpx'],
  ['only a declaration', '<?xml version="1.0"?>', 'notGpx'],
  ['a cut in the root tag', '<gpx version="1.1" cre', 'damaged'],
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
] as const)('a file with %s is refused', async (_description, text, code) => {
  await expect(parseText(text)).rejects.toThrow(new GpxError(code));
});

test.each(['lat="52,1"', 'lat="91"', 'lat=""', 'lat=" "', ''])(
  'a point with [%s] is refused by its number',
  async (attribute) => {
    await expect(
      parseText(PLAIN.replace('lat="52.1"', attribute)),
    ).rejects.toThrow(new GpxError('invalidPoint', { pointNumber: 2 }));
  },
);

test('a file that is cut short anywhere is refused as damaged', async () => {
  for (
    let length = RECORDED.indexOf('<trk>');
    length < RECORDED.length;
    length++
  ) {
    await expect(parseText(RECORDED.slice(0, length))).rejects.toThrow(
      new GpxError('damaged'),
    );
  }
});

test('a chunk boundary at any byte leaves the line intact', async () => {
  const text = RECORDED.replace('<ele>', '<link href="a>b"/><ele>');
  for (let offset = 0; offset < text.length; offset++) {
    const padding = ' '.repeat(MIN_CHUNK_BYTES - offset);
    expect((await parseText(padding + text)).lines).toEqual([LINE]);
  }
});

test('an unescaped ampersand stays in the name', async () => {
  const { lines } = await parseText(PLAIN.replace('Café', 'B & B'));
  expect(lines[0]?.name).toBe('B & B');
});

test('an invalid route beside a track is ignored', async () => {
  const text = PLAIN.replace('<trk>', '<rte><rtept lat="91"/></rte><trk>');
  expect((await parseText(text)).lines).toEqual([LINE]);
});

test('progress is reported after each chunk', async () => {
  const onProgress = jest.fn();
  const padding = ' '.repeat(MIN_CHUNK_BYTES);
  const bytes = Buffer.from(padding + PLAIN);
  await parseGpx(bytes, { slicer: createTimeSlicer(), onProgress });
  expect(onProgress.mock.calls).toEqual([
    [MIN_CHUNK_BYTES / bytes.length],
    [1],
  ]);
});

test.each([' = ', ' =', '=\n'])(
  'coordinates may be assigned with %j',
  async (separator) => {
    const spaced = PLAIN.replace(/(lat|lon)=/g, `$1${separator}`);

    expect(await parseText(spaced)).toEqual(await parseText(PLAIN));
  },
);
