import type { BoundingBox } from '@/api/types';
import {
  locateOffset,
  type OffsetRange,
  type RouteLine,
} from '@/guidance/routeLine';
import { containsCoordinate } from '@/utils/geo';

const SAMPLE_SPACING_M = 100;

/** Returns the stretches of `line`, in order, that each lie within one of `boxes`. */
export function findCoveredRanges(
  line: RouteLine,
  boxes: BoundingBox[],
): OffsetRange[] {
  const ranges: OffsetRange[] = [];
  // The boxes that contain the whole of the last range.
  let rangeBoxes: BoundingBox[] = [];
  const sampleCount = Math.ceil(line.lengthM / SAMPLE_SPACING_M);
  for (let index = 0; index <= sampleCount; index++) {
    const offsetM = Math.min(index * SAMPLE_SPACING_M, line.lengthM);
    const sample = locateOffset(line, offsetM);
    const containsSample = (box: BoundingBox) =>
      containsCoordinate(box, sample);
    const range = ranges.at(-1);
    rangeBoxes = rangeBoxes.filter(containsSample);
    if (range && rangeBoxes.length > 0) {
      range.toM = offsetM;
      continue;
    }
    rangeBoxes = boxes.filter(containsSample);
    if (rangeBoxes.length > 0) ranges.push({ fromM: offsetM, toM: offsetM });
  }
  return ranges.filter(({ fromM, toM }) => toM > fromM);
}
