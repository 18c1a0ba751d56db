import { EMAIL, test } from './support/fixtures';

test('email and code', async ({ api, page, phone, screenshots }) => {
  const codeField = page.getByLabel('6-digit code');
  await phone.launch();
  await phone.openTab('Settings');
  await phone.pressButton(/^Sign in/);
  await screenshots.capture('email', page.getByLabel('Email address'));

  await phone.setOnline(false);
  await screenshots.capture('offline', phone.getText('You’re offline'));
  await phone.setOnline(true);

  await page.getByLabel('Email address').fill(EMAIL);
  await phone.pressButton('Email me a code');
  await codeField.fill('482');
  await screenshots.capture('code', codeField);

  await api.refuse('POST /auth/verify', 400, 'invalid_code');
  await codeField.fill('482913');
  await screenshots.capture(
    'wrong-code',
    phone.getText('That code isn’t right'),
  );

  await page.evaluate(() => (window.clockOffsetMs += 3_600_000));
  await codeField.fill('482914');
  await screenshots.capture(
    'expired-code',
    phone.getText('That code has expired'),
  );

  await api.refuse('POST /auth/verify', 429, 'rate_limit_exceeded');
  await codeField.fill('482915');
  await screenshots.capture(
    'too-many-attempts',
    phone.getText('Too many attempts'),
  );
});
