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
