import { act, screen } from '@testing-library/react-native';

import type { FakeApi } from '../../../test/fakes/fakeApi';
import { EMAIL } from '../../../test/support/accounts';
import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
  typeText,
} from '../../../test/support/renderApp';
import { setOnline, type TestPhone } from '../../../test/support/testPhone';

let phone: TestPhone;
let api: FakeApi;

async function requestCode(email = EMAIL) {
  await typeText('Email address', email);
  await pressButton('Email me a code');
}

const enterCode = (code: string) => typeText('6-digit code', code);

beforeEach(async () => {
  phone = await renderApp();
  api = phone.services.api;
  await openTab('Settings');
  await pressButton(/^Sign in/);
});

test('a pasted address and a pasted code sign the rider in', async () => {
  await requestCode(' Rider@Example.com ');
  const code = api.auth.getLatestCode(EMAIL);

  await enterCode(` ${code.slice(0, 3)} ${code.slice(3)}\n`);

  expect(screen.getByText(EMAIL)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
});

test('an incomplete address is refused without a request', async () => {
  await requestCode('rider@example');

  expect(screen.getByText(/Enter a full email address/)).toBeOnTheScreen();
  expect(api.countRequests('POST /auth/request')).toBe(0);
});

test.each([
  [429, 'rate_limit_exceeded', 'Too many attempts. Try again in 20 min.'],
  [503, 'email_delivery_failed', /We couldn’t send the email/],
])('%i %s is explained', async (status, code, expected) => {
  api.refuseOnce('POST /auth/request', status, code, 1200);

  await requestCode();

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('offline, the typed address is kept', async () => {
  await act(() => setOnline(phone, false));

  await requestCode();

  expect(
    screen.getByText('Connect to the internet to sign in.'),
  ).toBeOnTheScreen();
  expect(screen.getByDisplayValue(EMAIL)).toBeOnTheScreen();
});

test('a wrong code is named as wrong', async () => {
  await requestCode();

  await enterCode('000000');

  expect(screen.getByText(/That code isn’t right/)).toBeOnTheScreen();
});

test('a code after 10 minutes is named as expired', async () => {
  await requestCode();
  jest.setSystemTime(Date.now() + 600_000);

  await enterCode(api.auth.getLatestCode(EMAIL));

  expect(screen.getByText(/That code has expired/)).toBeOnTheScreen();
});

test('the fifth wrong code asks for a new one', async () => {
  await requestCode();

  for (const digit of '01234') await enterCode(digit.repeat(6));

  expect(screen.getByText(/Too many wrong codes/)).toBeOnTheScreen();
});

test('a new code can be sent after the countdown', async () => {
  await requestCode();
  expect(
    screen.getByRole('button', { name: 'Send a new code in 30 s' }),
  ).toBeDisabled();

  await advanceTime(30_000);
  await pressButton('Send a new code');

  expect(api.countRequests('POST /auth/request')).toBe(2);
});

test('the account is deleted only after confirmation', async () => {
  await requestCode();
  await enterCode(api.auth.getLatestCode(EMAIL));
  await pressButton('Delete account');
  expect(api.auth.usersByEmail.size).toBe(1);

  await pressButton('Delete my account');

  expect(api.auth.usersByEmail.size).toBe(0);
  expect(screen.getByText('Your account has been deleted')).toBeOnTheScreen();
});
