import type { Position } from '@/api/types';

export const formatPoints = (tag: string, positions: Position[]): string =>
  positions.map(([lon, lat]) => `<${tag} lat="${lat}" lon="${lon}"/>`).join('');

export const formatTrack = (positions: Position[], name = ''): string =>
  `<trk><name>${name}</name><trkseg>${formatPoints('trkpt', positions)}</trkseg></trk>`;

export const formatGpx = (content: string): string =>
  `<?xml version="1.0" encoding="UTF-8"?>\n<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">${content}</gpx>`;
