import { convertLength } from '@turf/helpers';

import { i18n } from '@/i18n';

export type Units = 'km' | 'mi';

export interface Quantity<Unit extends string> {
  value: number;
  unit: Unit;
}

export type Distance = Quantity<'m' | 'km' | 'ft' | 'mi'>;

const roundToStep = (value: number, step: number): number =>
  Math.round(value / step) * step;

const roundLongDistance = (value: number): number =>
  value < 100 ? Math.round(value * 10) / 10 : Math.round(value);

/** Converts `distanceM` to the unit and precision that a rider reads or hears. */
export function roundDistance(distanceM: number, units: Units): Distance {
  const lengthM = Math.max(0, distanceM);
  if (units === 'km') {
    const metres = roundToStep(lengthM, 10);
    return metres < 1000
      ? { value: metres, unit: 'm' }
      : { value: roundLongDistance(lengthM / 1000), unit: 'km' };
  }
  const feet = convertLength(lengthM, 'meters', 'feet');
  const roundedFeet = roundToStep(feet, feet < 200 ? 10 : 50);
  return roundedFeet < 1000
    ? { value: roundedFeet, unit: 'ft' }
    : {
        value: roundLongDistance(convertLength(lengthM, 'meters', 'miles')),
        unit: 'mi',
      };
}

export function formatDistance(distanceM: number, units: Units): string {
  const { value, unit } = roundDistance(distanceM, units);
  return i18n.t('common.quantity', {
    value,
    unit: i18n.t(`common.units.${unit}`),
  });
}

export function formatDuration(durationS: number): string {
  const totalMinutes = Math.max(1, Math.round(durationS / 60));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return i18n.t('common.minutes', { minutes });
  if (minutes === 0) return i18n.t('common.hours', { hours });
  return i18n.t('common.hoursAndMinutes', { hours, minutes });
}

/** Keeps a figure and its unit on one line. */
export const preventLineBreaks = (text: string): string =>
  text.replaceAll(' ', '\u00A0');

const clockFormat = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
  minute: '2-digit',
});

export const formatClockTime = (timestampMs: number): string =>
  clockFormat.format(timestampMs);

const dateFormat = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
});

export const formatShortDate = (timestampMs: number): string =>
  dateFormat.format(timestampMs);

export function formatByteCount(byteCount: number): string {
  return byteCount < 999_500
    ? i18n.t('common.kilobytes', { value: Math.round(byteCount / 1000) })
    : i18n.t('common.megabytes', { value: (byteCount / 1_000_000).toFixed(1) });
}
