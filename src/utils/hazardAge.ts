import dayjs from 'dayjs';

const MAX_HAZARD_AGE_HOURS = 90 * 24;

/** The creation time at and before which a report has expired. */
export const getHazardCutoff = (nowMs: number): dayjs.Dayjs =>
  dayjs(nowMs).subtract(MAX_HAZARD_AGE_HOURS, 'hour');

export const isHazardExpired = (
  createdAt: string | number,
  nowMs: number,
): boolean => !getHazardCutoff(nowMs).isBefore(createdAt);
