import { offsetCoordinate, toCoordinate, toPosition } from '@/utils/geo';

import { FIXED_ORIGIN } from '../../dev/fixedData/fixedLocations';
import { createPickedDocument } from '../../test/fakes/fakeFiles';
import { formatGpx, formatTrack } from '../../test/support/gpxFixtures';
import { tracePositions } from '../../test/support/routeFixtures';
import { MAX_GPX_BYTES, readTrack, type Track } from './readTrack';
import { createTimeSlicer } from './timeSlicer';
import { measureLengthM } from './trackGeometry';

const NORTHWARD = tracePositions([[2000, 0]]);

const readContent = (content: string) =>
  readTrack(createPickedDocument('Sunday ride.GPX', formatGpx(content)));

const measureTrackM = ({ positions }: Track) =>
  measureLengthM(positions, createTimeSlicer());

test('a file past the size limit is refused without being read', async () => {
  const readBytes = jest.fn();
  await expect(
    readTrack({ name: 'a.gpx', sizeBytes: MAX_GPX_BYTES + 1, readBytes }),
  ).rejects.toMatchObject({ code: 'tooLarge' });
  expect(readBytes).not.toHaveBeenCalled();
});

test.each([
  [50, 'tooShort'],
  [1_100_000, 'tooLong'],
])('a track of %d m is refused as %s', async (lengthM, code) => {
  await expect(
    readContent(formatTrack(tracePositions([[lengthM, 0]]))),
  ).rejects.toMatchObject({ code });
});

test('a track with no name takes the name of its file', async () => {
  expect((await readContent(formatTrack(NORTHWARD))).name).toBe('Sunday ride');
});

test('a name with undecodable bytes gives way to the name of the file', async () => {
  expect(await readContent(formatTrack(NORTHWARD, 'M\uFFFDhle'))).toMatchObject(
    { name: 'Sunday ride', hasUndecodableName: true },
  );
});

test('stages that continue each other become one tour, under the name of the document', async () => {
  const secondStage = tracePositions([[3000, 90]], toCoordinate(NORTHWARD[1]!));
  const track = await readContent(
    `<metadata><name>Tour</name></metadata>${formatTrack(NORTHWARD, 'Day 1')}${formatTrack(secondStage, 'Day 2')}`,
  );
  expect(track).toMatchObject({ name: 'Tour', tourCount: 1 });
  expect(await measureTrackM(track)).toBeCloseTo(5000);
});

test('of unconnected tracks, the longest is read', async () => {
  const track = await readContent(
    formatTrack(NORTHWARD, 'Short') +
      formatTrack(tracePositions([[3000, 90]]), 'Long'),
  );
  expect(track).toMatchObject({ name: 'Long', tourCount: 2 });
});

test('of two loops from one start, the longer is read', async () => {
  const traceSquare = (sideM: number) =>
    tracePositions([
      [sideM, 0],
      [sideM, 90],
      [sideM, 180],
      [sideM, 270],
    ]);
  const track = await readContent(
    formatTrack(traceSquare(500), 'Short') +
      formatTrack(traceSquare(900), 'Long'),
  );
  expect(track).toMatchObject({ name: 'Long', tourCount: 2 });
});

test.each([0, 50, 101])(
  'an outlier at index %d adds no length',
  async (index) => {
    const positions = tracePositions(Array(100).fill([10, 0]));
    positions.splice(index, 0, [-94.7, 39]);
    const track = await readContent(formatTrack(positions));
    expect(await measureTrackM(track)).toBeCloseTo(1000);
  },
);

test('a corner between two long, straight roads is no outlier', async () => {
  const town = Array(50).fill([10, 0]);
  const track = await readContent(
    formatTrack(tracePositions([...town, [8000, 0], [8000, 90], ...town])),
  );
  expect(await measureTrackM(track)).toBeCloseTo(17_000);
});

test('the scatter of a stop adds no length', async () => {
  const scatter = Array.from({ length: 200 }, (_, index) =>
    toPosition(offsetCoordinate(FIXED_ORIGIN, 3.5, index * 137)),
  );
  const track = await readContent(formatTrack([...scatter, ...NORTHWARD]));
  expect(await measureTrackM(track)).toBeLessThan(2010);
});

test('an out-and-back track keeps its far end', async () => {
  const positions = tracePositions([
    ...Array(600).fill([10, 0]),
    ...Array(600).fill([10, 180]),
  ]);
  const track = await readContent(formatTrack(positions));
  expect(await measureTrackM(track)).toBeCloseTo(12_000);
  expect(track.positions.length).toBeLessThan(10);
});
