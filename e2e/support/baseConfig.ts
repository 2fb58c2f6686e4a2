import { existsSync } from 'node:fs';
import path from 'node:path';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const directories = process.env.PATH.split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    directories
      .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)))
      .find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}

export const baseConfig = {
  globalSetup: path.join(import.meta.dirname, 'servePreview.ts'),
  outputDir: '../test-results',
  reporter: 'list',
  fullyParallel: true,
  // Software WebGL takes a whole core per page.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // Not Paris, which would hide a dependence on the phone's time zone.
    timezoneId: 'America/New_York',
    // Chromium treats a page that was served offline as public, and keeps it from a local relay.
    permissions: ['local-network-access'],
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium(), args: ['--disable-quic'] },
  },
};
