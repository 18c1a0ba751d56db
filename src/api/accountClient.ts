import type { AxiosInstance } from 'axios';

import type { Schemas } from './types';

export type User = Schemas['User'];

export async function postCodeRequest(
  http: AxiosInstance,
  body: Schemas['CodeRequest'],
): Promise<Schemas['CodeRequestReceipt']> {
  return (await http.post('/auth/request', body)).data;
}

export async function postCodeVerification(
  http: AxiosInstance,
  body: Schemas['CodeVerification'],
): Promise<Schemas['SignInResult']> {
  return (await http.post('/auth/verify', body)).data;
}

export async function deleteRemoteAccount(http: AxiosInstance): Promise<void> {
  await http.delete('/account');
}
