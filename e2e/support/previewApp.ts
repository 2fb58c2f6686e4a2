import { expect } from '@playwright/test';

const INSET_SETTLE_MS = 300;
const NOTCHED_PHONE_INSETS = { top: 47, bottom: 34 };
const SMALL_PHONE_INSETS = { top: 20, bottom: 0 };

function seedLocalStorage(entries) {
  if (localStorage.length > 0) return;
  for (const [key, value] of entries) localStorage.setItem(key, JSON.stringify(value));
}

// Chromium's offline emulation resets `navigator.onLine` at each page load.
function overrideOnlineState() {
  Object.defineProperty(navigator, 'onLine', {
    get: () => sessionStorage.getItem('airplane-mode') !== 'true',
  });
}

function announceAirplaneMode(isOn) {
  sessionStorage.setItem('airplane-mode', String(isOn));
  dispatchEvent(new Event(isOn ? 'offline' : 'online'));
}

/** Answers a request of the browser even while it is offline. */
async function serveFromNode(route) {
  const request = route.request();
  const response = await fetch(request.url(), { headers: request.headers() });
  await route.fulfill({
    contentType: response.headers.get('content-type'),
    body: Buffer.from(await response.arrayBuffer()),
  });
}

/** Drives the browser preview as one phone. */
export async function createPreviewApp(page, defaultPhoneSettings) {
  const context = page.context();
  const previewUrl = process.env.PREVIEW_URL;
  const devtools = await context.newCDPSession(page);
  const pageErrors = [];
  page.on('pageerror', (error) => pageErrors.push(error));
  // A running Metro would reload the page at each file change.
  await page.routeWebSocket(/\/(hot|message)/, () => undefined);
  await page.addInitScript(overrideOnlineState);

  async function open(path) {
    await page.goto(previewUrl + path);
    await expect(page.locator('#root [role]').first()).toBeAttached({ timeout: 90_000 });
  }

  const app = {
    pageErrors,

    async setScreenSize(size) {
      const insets = size.height > 700 ? NOTCHED_PHONE_INSETS : SMALL_PHONE_INSETS;
      await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
      // A sheet reads the insets only when its container is resized.
      await page.waitForTimeout(INSET_SETTLE_MS);
      await page.setViewportSize(size);
    },

    /**
     * Launches an onboarded phone in Rennes with location granted. `phone` overrides the preview
     * settings, and `stores` seeds persisted stores by name.
     */
    async launch(relay, path = '/', { phone = {}, preferences = {}, stores = {} } = {}) {
      const settings = {
        relayUrl: relay.url,
        locationPermission: 'granted',
        ...defaultPhoneSettings,
      };
      const states = { preferences: { onboarded: true, ...preferences }, ...stores };
      await page.addInitScript(seedLocalStorage, [
        ['preview-settings', { ...settings, ...phone }],
        ...Object.entries(states).map(([name, state]) => [
          `app/store/${name}`,
          { format: 1, state },
        ]),
      ]);
      if (relay.now) await page.clock.setSystemTime(relay.now);
      await open(path);
    },

    relaunch: (path = '/') => open(path),

    /** The app's own files stay available, as they are when installed. */
    async setAirplaneMode(isOn) {
      await context.route(`${previewUrl}/**`, serveFromNode);
      await context.setOffline(isOn);
      await page.evaluate(announceAirplaneMode, isOn);
    },

    /** Returns everything that the app has stored, by key. */
    readStorage: () => page.evaluate(() => Object.fromEntries(previewServices.storage.values)),
  };

  await app.setScreenSize(page.viewportSize());
  return app;
}
