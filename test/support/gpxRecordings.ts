import { formatGpx } from './gpxFixtures';
import { tracePositions } from './routeFixtures';
import { createRandom } from './simulatedRides';

interface Recording {
  /** The file is at most this large. */
  sizeBytes: number;
  lengthM: number;
  hasSensorData: boolean;
}

const MEAN_TURN_SPACING_M = 600;
const MAX_HEADER_BYTES = 200;
const SENSOR_DATA = `
  <ele>68.6</ele>
  <time>2027-01-11T09:00:00Z</time>
  <extensions>
    <gpxtpx:TrackPointExtension><gpxtpx:hr>123</gpxtpx:hr><gpxtpx:cad>85</gpxtpx:cad></gpxtpx:TrackPointExtension>
  </extensions>`;

/** Generates the GPX file of a winding ride, with as many points as `sizeBytes` holds. */
export function generateRecording(
  { sizeBytes, lengthM, hasSensorData }: Recording,
  seed: number,
): Buffer {
  const formatPoint = ([lon, lat]: [number, number]) =>
    `<trkpt lat="${lat.toFixed(6)}" lon="${lon.toFixed(6)}">${hasSensorData ? SENSOR_DATA : ''}</trkpt>\n`;
  const pointCount = Math.floor(
    (sizeBytes - MAX_HEADER_BYTES) / formatPoint([10, 50]).length,
  );
  const spacingM = lengthM / pointCount;
  const random = createRandom(seed);
  let bearingDeg = 0;
  const legs = Array.from({ length: pointCount - 1 }, (): [number, number] => {
    const isTurn = random(0, MEAN_TURN_SPACING_M) < spacingM;
    bearingDeg = isTurn
      ? random(-120, 120)
      : bearingDeg + random(-2, 2) * Math.sqrt(spacingM);
    return [spacingM, bearingDeg];
  });
  const points = tracePositions(legs, { lat: 48, lon: 20 })
    .map(formatPoint)
    .join('');
  return Buffer.from(formatGpx(`<trk><trkseg>${points}</trkseg></trk>`));
}
