import dayjs from 'dayjs';

import { i18n } from '@/i18n';
import { formatClockTime, formatShortDate } from '@/utils/format';

/** For example "Today, 09:44", "Yesterday, 18:02" or "3 Jan, 07:15". */
export function formatHazardTime(timestampMs: number): string {
  const time = formatClockTime(timestampMs);
  const today = dayjs();
  if (today.isSame(timestampMs, 'day'))
    return i18n.t('hazards.time.today', { time });
  if (today.subtract(1, 'day').isSame(timestampMs, 'day'))
    return i18n.t('hazards.time.yesterday', { time });
  return i18n.t('hazards.time.earlier', {
    date: formatShortDate(timestampMs),
    time,
  });
}
