import dayjs from 'dayjs';

import type { HazardMark } from '@/database/markRepository';

export const MIN_MARK_INTERVAL_MS = 5000;
export const MAX_NOTE_LENGTH = 140;
export const PENDING_MARK_LIFETIME_DAYS = 7;

const MAX_PRECISE_ACCURACY_M = 50;

export const isImprecise = (mark: HazardMark): boolean =>
  mark.accuracyM > MAX_PRECISE_ACCURACY_M;

export const isAwaitingReview = ({ state }: HazardMark): boolean =>
  state === 'pending' || state === 'tagged';

/** The days, rounded up, until an untagged mark is dropped. */
export function countRemainingDays(mark: HazardMark): number {
  const ageDays = dayjs().diff(mark.markedAtMs, 'day');
  return Math.max(1, PENDING_MARK_LIFETIME_DAYS - ageDays);
}
