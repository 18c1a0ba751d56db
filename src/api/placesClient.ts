import type { AxiosInstance } from 'axios';

import type { Schemas } from './types';

export type RemotePlace = Schemas['Place'];
export type RemotePlaceList = Schemas['PlaceList'];

export async function fetchRemotePlaces(
  http: AxiosInstance,
): Promise<RemotePlaceList> {
  return (await http.get('/places')).data;
}

/** Resolves to the stored version, which is another phone's when that one is newer. */
export async function putRemotePlace(
  http: AxiosInstance,
  { id, name, address, lat, lon, sortOrder, createdAt, updatedAt }: RemotePlace,
): Promise<RemotePlace> {
  const body: Schemas['PlaceFields'] = {
    name,
    address,
    lat,
    lon,
    sortOrder,
    createdAt,
    updatedAt,
  };
  return (await http.put(`/places/${id}`, body)).data;
}

export async function deleteRemotePlace(
  http: AxiosInstance,
  placeId: string,
): Promise<void> {
  await http.delete(`/places/${placeId}`);
}
