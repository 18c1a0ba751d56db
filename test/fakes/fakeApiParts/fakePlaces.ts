import type { Schemas } from '@/api/types';

import { Refusal } from './refusal';
import { validateText } from './validateText';

const MAX_PLACE_COUNT = 100;
const MAX_NAME_LENGTH = 60;

const normalizeName = (name: string) => name.normalize('NFC').toLowerCase();

/** One account's places. */
export class FakePlaces {
  private readonly places = new Map<string, Schemas['Place']>();
  private readonly deletedIds = new Set<string>();

  listPlaces(): Schemas['PlaceList'] {
    return {
      places: [...this.places.values()].sort(
        (first, second) => first.sortOrder - second.sortOrder,
      ),
      deletedPlaceIds: [...this.deletedIds],
    };
  }

  savePlace(id: string, fields: Schemas['PlaceFields']): Schemas['Place'] {
    const name = validateText(fields.name, 1, MAX_NAME_LENGTH);
    if (this.deletedIds.has(id)) throw new Refusal(410, 'place_deleted');
    const stored = this.places.get(id);
    if (stored && Date.parse(stored.updatedAt) > Date.parse(fields.updatedAt))
      return stored;

    const otherNames = [...this.places.values()]
      .filter((place) => place.id !== id)
      .map((place) => normalizeName(place.name));
    if (otherNames.length >= MAX_PLACE_COUNT)
      throw new Refusal(409, 'place_limit_exceeded');
    if (otherNames.includes(normalizeName(name)))
      throw new Refusal(409, 'duplicate_name');
    const place = { id, ...fields, name };
    this.places.set(id, place);
    return place;
  }

  deletePlace(id: string): void {
    this.places.delete(id);
    this.deletedIds.add(id);
  }
}
