import { postCodeRequest } from '@/api/accountClient';
import { signIn } from '@/store/session/sessionActions';

import { flushPromises, type TestPhone } from './testPhone';

export const EMAIL = 'rider@example.com';
export const OTHER_EMAIL = 'other@example.com';

export async function signInAs(
  { services, store }: TestPhone,
  email = EMAIL,
): Promise<void> {
  await postCodeRequest(services.http, { email });
  await store.dispatch(signIn(email, services.api.auth.getLatestCode(email)));
  await flushPromises();
}
