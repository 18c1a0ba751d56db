import type { Place } from '@/database/placeRepository';
import { cleanUserText } from '@/utils/userText';

export const MAX_FAVOURITE_COUNT = 100;
export const MAX_NAME_LENGTH = 60;
export const MAX_ADDRESS_LENGTH = 1000;

/** Gaps let a move change one place, so that it cannot overwrite another phone's edits to the others. */
export const SORT_ORDER_GAP = 1024;

export type NameError = 'nameEmpty' | 'nameTaken';

export const cleanName = (name: string): string =>
  cleanUserText(name.replace(/\s+/g, ' '), MAX_NAME_LENGTH);

const getNameKey = (name: string): string =>
  name.normalize('NFC').toLowerCase();

function isNameTaken(name: string, others: { name: string }[]): boolean {
  const key = getNameKey(name);
  return others.some((other) => getNameKey(other.name) === key);
}

export function findNameError(name: string, others: Place[]): NameError | null {
  if (name === '') return 'nameEmpty';
  return isNameTaken(name, others) ? 'nameTaken' : null;
}

/** Returns `name`, with the lowest suffix that makes it differ from the names of `others`. */
export function makeNameUnique(
  name: string,
  others: { name: string }[],
): string {
  let candidate = name;
  for (let number = 2; isNameTaken(candidate, others); number += 1) {
    const suffix = ` (${number})`;
    candidate = cleanUserText(name, MAX_NAME_LENGTH - suffix.length) + suffix;
  }
  return candidate;
}

/** The edit is later than the version that it replaces, even when this phone's clock is behind. */
export function editPlace(
  place: Place,
  changes: Partial<Pick<Place, 'name' | 'sortOrder'>>,
): Place {
  const updatedAtMs = Math.max(Date.now(), Date.parse(place.updatedAt) + 1);
  return {
    ...place,
    ...changes,
    updatedAt: new Date(updatedAtMs).toISOString(),
    syncState: 'local',
  };
}

/** Returns the edited places that put `place` at `toIndex` among `others`. */
export function planMove(
  place: Place,
  others: Place[],
  toIndex: number,
): Place[] {
  const before = others[toIndex - 1]?.sortOrder;
  const after = others[toIndex]?.sortOrder;
  const lower = before ?? (after ?? 0) - 2 * SORT_ORDER_GAP;
  const upper = after ?? lower + 2 * SORT_ORDER_GAP;
  if (upper - lower > 1) {
    return [editPlace(place, { sortOrder: Math.floor((lower + upper) / 2) })];
  }
  return [...others.slice(0, toIndex), place, ...others.slice(toIndex)].map(
    (entry, index) => editPlace(entry, { sortOrder: index * SORT_ORDER_GAP }),
  );
}
