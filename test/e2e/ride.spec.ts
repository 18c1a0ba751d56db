import { expect, test } from './fixtures';

test('a new rider pairs the bell, plans a trip, misses a turn and arrives', async ({
  phone,
}) => {
  await phone.launch('');
  for (const label of [
    'Get started',
    'Allow location',
    'Allow all the time',
    'Pair my bell',
    'Connect',
    'Learn its signals',
    'Start riding',
  ]) {
    await phone.pressButton(label);
  }

  await phone.planRoutes('Bellford University');
  await expect(
    phone.page.getByRole('radio', { name: /cycle-friendly/ }),
  ).toHaveCount(3);
  await phone.configureRider({ isPaused: true });
  await phone.pressButton('Start');
  await expect(phone.getButton('Mark hazard')).toBeVisible();
  await phone.missNextTurn();
  await phone.configureRider({ isPaused: false, timeScale: 10 });
  await expect(phone.getText('You have arrived')).toBeVisible({
    timeout: 400_000,
  });
  await expect(phone.getButton('Done')).toBeVisible();

  const frames = await phone.getBellFrames();
  const cues = frames.flatMap((frame) => {
    if (frame.type === 'bearing') return [];
    return frame.type === 'turn' ? frame.stage : frame.type;
  });
  expect(cues[0]).toBe('settings');
  expect(cues.filter((cue) => cue === 'reroute')).toHaveLength(1);
  expect(cues.slice(cues.indexOf('reroute')).join(' ')).toContain(
    'far near now',
  );
  expect(cues.at(-1)).toBe('arrival');
  expect(
    frames.filter(({ type }) => type === 'bearing').length,
  ).toBeGreaterThan(10);
});
