import XMLBuilder from 'fast-xml-builder';

import type { Position } from '@/api/types';
import { normalizeRouteName } from '@/offline/savedRoute';

/** At four bytes a character, the name stays within the 255 bytes that file systems allow. */
const MAX_FILE_NAME_LENGTH = 60;

/** The characters that XML 1.0 forbids even when escaped, and that `normalizeRouteName` keeps. */
const NON_XML_CHARACTERS = /[\uFFFE\uFFFF]/gu;

/** Returns GPX 1.1 with one track, which other tools follow exactly, whereas they replan a route. */
export function buildGpx(routeName: string, positions: Position[]): string {
  const name = normalizeRouteName(routeName).replace(NON_XML_CHARACTERS, '');
  const builder = new XMLBuilder({
    ignoreAttributes: false,
    format: true,
    suppressEmptyNode: true,
  });
  return builder.build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    gpx: {
      '@_version': '1.1',
      '@_creator': 'Chimeway',
      '@_xmlns': 'http://www.topografix.com/GPX/1/1',
      metadata: { name },
      trk: {
        name,
        type: 'cycling',
        trkseg: {
          // `toFixed` avoids exponents, and the schema's longitude excludes 180.
          trkpt: positions.map(([lon, lat]) => ({
            '@_lat': lat.toFixed(6),
            '@_lon': Math.min(lon, 179.999999).toFixed(6),
          })),
        },
      },
    },
  });
}

export function buildGpxFileName(routeName: string): string {
  const words = routeName.match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['route'];
  return `${[...words.join('-')].slice(0, MAX_FILE_NAME_LENGTH).join('')}.gpx`;
}
