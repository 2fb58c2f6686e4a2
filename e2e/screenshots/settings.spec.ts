import { test } from '../support/screenshotFixtures';

const scrollToText = (page, text) =>
  page.getByText(text).evaluate((element) => element.scrollIntoView({ block: 'start' }));

test('settings @main', async ({ app, page, nationalRelay, t, capture }) => {
  await app.launch(nationalRelay, '/settings');
  await capture('settings');
  await scrollToText(page, t('settings.privacy.summary'));
  await capture('settings-data');
});

test('choice sheets', async ({ app, page, nationalRelay, t, capture }) => {
  await app.launch(nationalRelay, '/settings');
  const labelKeys = { fuel: 'preferredFuel', theme: 'theme.label', language: 'language' };
  for (const [name, key] of Object.entries(labelKeys)) {
    await page.getByRole('button', { name: t(`settings.${key}`) }).click();
    await capture(`settings-${name}`);
    await page.getByRole('button', { name: t('common.close') }).click();
    await page.getByRole('dialog').waitFor({ state: 'detached' });
  }
});

test('vehicle sheet @main', async ({ app, page, nationalRelay, t, capture }) => {
  await app.launch(nationalRelay, '/settings');
  await page.getByRole('button', { name: t('settings.vehicle.consumptionPer100Km.label') }).click();
  await capture('settings-consumption');
  await page.getByRole('textbox').fill('65');
  await page.getByRole('button', { name: t('common.save') }).click();
  await capture('settings-consumption-invalid');
});

test('privacy @main', async ({ app, page, nationalRelay, t, capture }) => {
  await app.launch(nationalRelay, '/privacy');
  await capture('privacy');
  await scrollToText(page, t('settings.privacy.thirdPartyGroup'));
  await capture('privacy-third-parties');
});

test('sources and licences @main', async ({ app, nationalRelay, capture }) => {
  await app.launch(nationalRelay, '/sources');
  await capture('sources');
});

test('deletion @main', async ({ app, page, nationalRelay, t, capture }) => {
  const pressButton = (key) => page.getByRole('button', { name: t(key) }).click();
  const install = { installId: '0b0e7a52-6f3c-4a57-9d0e-2f6c1f0a8b11' };
  await app.launch(nationalRelay, '/settings', { stores: { install } });
  await app.setAirplaneMode(true);
  await pressButton('settings.deletion.label');
  await capture('deletion-confirmation');
  await pressButton('settings.deletion.confirm');
  await capture('deletion-pending-onboarding');
  await pressButton('onboarding.continue');
  await pressButton('onboarding.skip');
  await pressButton('onboarding.skip');
  await page.getByRole('tab', { name: t('common.tabs.settings') }).click();
  await capture('deletion-pending-settings');
});
