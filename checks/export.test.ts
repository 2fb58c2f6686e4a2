import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { findBundleFile, MOBILE_DIRECTORY, runExpo } from '../dev/release/expoCli';

let outputDirectory;

beforeAll(async () => {
  outputDirectory = await mkdtemp(path.join(tmpdir(), 'centilitre-export-'));
  // The Hermes compiler has no build for Linux on Arm.
  const options = ['--source-maps', '--no-bytecode', '--output-dir', outputDirectory];
  await runExpo(MOBILE_DIRECTORY, ['export', ...options]);
});

afterAll(() => rm(outputDirectory, { recursive: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  async function listSources() {
    const sourceMapPath = await findBundleFile(outputDirectory, platform, '.map');
    return JSON.parse(await readFile(sourceMapPath, 'utf8')).sources;
  }

  test('holds the routes and the native map', async () => {
    expect(await listSources()).toEqual(
      expect.arrayContaining([
        expect.stringContaining('mobile/app/onboarding.tsx'),
        expect.stringContaining('@maplibre/maplibre-react-native'),
      ]),
    );
  });

  test('holds no development, relay or browser code', async () => {
    const forbiddenPattern = /^\/(dev|relay|e2e)\/|\/tests\/|\/(maplibre-gl|react-native-web)\//;
    expect((await listSources()).filter((source) => forbiddenPattern.test(source))).toEqual([]);
  });
});

test.each(['http://relay.example', ''])('a release refuses the relay address "%s"', async (url) => {
  await expect(runExpo(MOBILE_DIRECTORY, ['config'], url)).rejects.toThrow(
    'RELAY_URL must be an https URL',
  );
});
