import type { Coordinate, Hazard, HazardCategory } from '@/api/types';
import { getHazardCutoff } from '@/utils/hazardAge';

import type { HazardMark } from './marksSlice';

export type ReportStatus = 'queued' | 'sending' | 'submitted' | 'expired';

/** One of the rider's own reports, from this phone or another. */
export interface Report extends Coordinate {
  id: string;
  category: HazardCategory;
  note: string;
  timestampMs: number;
  status: ReportStatus;
}

const isUnsent = ({ status }: Report): boolean =>
  status === 'queued' || status === 'sending';

/** Joins this phone's reported marks with the account's reports on the server: unsent first, then newest first. */
export function buildReportList(
  marks: HazardMark[],
  hazards: Hazard[],
  sendingMarkId: string | null,
): Report[] {
  const cutoffMs = getHazardCutoff(Date.now()).valueOf();
  const getSentStatus = (createdAtMs: number): ReportStatus =>
    createdAtMs > cutoffMs ? 'submitted' : 'expired';

  const reports = new Map<string, Report>();
  for (const { id, lat, lon, category, note, createdAt } of hazards) {
    const timestampMs = Date.parse(createdAt);
    const status = getSentStatus(timestampMs);
    reports.set(id, {
      id,
      lat,
      lon,
      category,
      note: note ?? '',
      timestampMs,
      status,
    });
  }
  for (const mark of marks) {
    const { id, lat, lon, category, note, submittedAtMs } = mark;
    if (!category) continue;
    const unsentStatus = id === sendingMarkId ? 'sending' : 'queued';
    // After a lost reply, the server lists a report that this phone still holds as queued.
    const status =
      reports.get(id)?.status ??
      (submittedAtMs === null ? unsentStatus : getSentStatus(submittedAtMs));
    reports.set(id, {
      id,
      lat,
      lon,
      category,
      note,
      timestampMs: mark.markedAtMs,
      status,
    });
  }
  return [...reports.values()].sort(
    (first, second) =>
      Number(isUnsent(second)) - Number(isUnsent(first)) ||
      second.timestampMs - first.timestampMs,
  );
}
