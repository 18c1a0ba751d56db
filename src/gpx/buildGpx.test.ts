import fc from 'fast-check';

import type { Position } from '@/api/types';
import { normalizeRouteName } from '@/offline/savedRoute';

import { buildGpx, buildGpxFileName } from './buildGpx';
import { parseGpx } from './parseGpx';
import { createTimeSlicer } from './timeSlicer';

const POSITIONS: Position[] = [
  [5.12, 52.09],
  [-0.0000001, -33.5],
];

test('a route is written as one GPX 1.1 track, with its name escaped', () => {
  expect(buildGpx('Fish & <chips>', POSITIONS)).toBe(
    `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Chimeway" xmlns="http://www.topografix.com/GPX/1/1">
  <metadata>
    <name>Fish &amp; &lt;chips&gt;</name>
  </metadata>
  <trk>
    <name>Fish &amp; &lt;chips&gt;</name>
    <type>cycling</type>
    <trkseg>
      <trkpt lat="52.090000" lon="5.120000"/>
      <trkpt lat="-33.500000" lon="-0.000000"/>
    </trkseg>
  </trk>
</gpx>
`,
  );
});

test('any name survives an export and an import', () => {
  const fragment = fc.oneof(
    fc.constantFrom(
      '&amp;',
      '&#60;',
      ']]>',
      '</name>',
      '<!--',
      '"',
      "'",
      '\n',
      '\u0001',
      '$&',
    ),
    fc.string({ unit: 'grapheme', maxLength: 5 }),
  );
  return fc.assert(
    fc.asyncProperty(fc.array(fragment), async (fragments) => {
      const name = fragments.join('');
      const { lines } = await parseGpx(Buffer.from(buildGpx(name, POSITIONS)), {
        slicer: createTimeSlicer(),
      });
      expect(lines[0]?.name).toBe(normalizeRouteName(name));
    }),
  );
});

test('characters that XML forbids are left out', () => {
  expect(buildGpx('a\uFFFFb\uD800c', POSITIONS)).toContain('<name>abc</name>');
});

test.each([
  ['To Café Zürich', 'To-Café-Zürich.gpx'],
  ['../06/01: 50% done?', '06-01-50-done.gpx'],
  ['颐和园', '颐和园.gpx'],
  ['🚲', 'route.gpx'],
  ['a'.repeat(80), `${'a'.repeat(60)}.gpx`],
])('the file of "%s" is named %s', (routeName, expected) => {
  expect(buildGpxFileName(routeName)).toBe(expected);
});
