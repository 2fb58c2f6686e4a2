import { test } from '../support/screenshotFixtures';

test('onboarding @main', async ({ app, page, nationalRelay, t, capture }) => {
  const pressButton = (key) => page.getByRole('button', { name: t(key) }).click();
  await app.launch(nationalRelay, '/', {
    preferences: { onboarded: false },
    phone: { locationPermission: 'askable', promptAnswer: 'blocked' },
  });
  await capture('onboarding-fuel');
  for (const permission of ['location', 'notifications']) {
    await pressButton('onboarding.continue');
    await capture(`onboarding-${permission}`);
    await pressButton(`onboarding.${permission}.allow`);
    await capture(`onboarding-${permission}-refused`);
  }
});

test('unknown link', async ({ app, nationalRelay, capture }) => {
  await app.launch(nationalRelay, '/unknown');
  await capture('not-found');
});

test('unreadable store', async ({ app, nationalRelay, capture }) => {
  // Like Android, the preview's storage cannot read a value above 2 MB.
  await app.launch(nationalRelay, '/', { stores: { filters: 'x'.repeat(2_200_000) } });
  await capture('unreadable-store');
});
