import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { buildFeedZip } from '../../../dev/feed/feedFile';
import { buildDieselStation, buildFeedStation, STATION_ID } from '../support/feedFixtures';
import { startFeedServer } from '../support/loopbackServers';
import { createTestDatabase, createTestRelay, writeTemporaryFile } from '../support/testRelay';

const WAIT_TIMEOUT_MS = 40_000;
const zipBytes = await buildFeedZip([buildDieselStation(1.8)]);

/** Runs in the test's directory, so that a developer's `.env` is not loaded. */
function spawnScript(
  scriptName: string,
  environment: Record<string, string>,
  ...operands: string[]
) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', `../../src/${scriptName}`, ...operands],
    {
      cwd: fileURLToPath(new URL('.', import.meta.url)),
      env: { PORT: '0', PGPASSWORD: process.env.PGPASSWORD, ...environment },
    },
  );
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const exitCode = once(child, 'close').then(([code]) => code);
  onTestFinished(() => void child.kill('SIGKILL'));
  return {
    child,
    exitCode,
    getOutput: () => output,
    waitForOutput: (text: string) =>
      vi.waitFor(() => expect(output).toContain(text), WAIT_TIMEOUT_MS),
  };
}

describe('relay', () => {
  async function spawnRelayDuringPoll() {
    const databaseUrl = await createTestDatabase();
    const feed = await startFeedServer();
    const heldResponses = [];
    feed.responders.instantane_ruptures = (response) => heldResponses.push(response);
    const relay = spawnScript('main.ts', {
      DATABASE_URL: databaseUrl,
      FEED_BASE_URL: feed.baseUrl,
    });
    await vi.waitUntil(() => heldResponses.length > 0, WAIT_TIMEOUT_MS);
    feed.responders.instantane_ruptures = (response) => response.end(zipBytes);
    return { ...relay, databaseUrl, feedResponse: heldResponses[0] };
  }

  test('finishes its poll on SIGTERM, then exits with status 0', async () => {
    const relay = await spawnRelayDuringPoll();
    relay.child.kill('SIGTERM');
    await relay.waitForOutput('relay stopping');
    relay.feedResponse.end(zipBytes);

    expect(await relay.exitCode).toBe(0);
    const restartedRelay = await createTestRelay({ databaseUrl: relay.databaseUrl });
    expect(await restartedRelay.getPrice()).toMatchObject({ price: 1.8 });
  });

  test('does not block polling after it is killed during a poll', async () => {
    const relay = await spawnRelayDuringPoll();
    relay.child.kill('SIGKILL');
    await relay.exitCode;
    const restartedRelay = await createTestRelay({ databaseUrl: relay.databaseUrl });
    expect((await restartedRelay.tryPoll([buildDieselStation(1.8)])).isIngested).toBe(true);
  });

  test('logs each push platform that has no credentials', async () => {
    const relay = await spawnRelayDuringPoll();
    await relay.waitForOutput('"platform":"ios","msg":"push credentials are missing');
    await relay.waitForOutput('"platform":"android","msg":"push credentials are missing');
  });

  test('exits with status 1 without DATABASE_URL', async () => {
    const relay = spawnScript('main.ts', {});
    expect(await relay.exitCode).toBe(1);
    expect(relay.getOutput()).toContain('DATABASE_URL: is required');
  });
});

describe('command line', () => {
  test('import-names changes the snapshot of a running relay', async () => {
    const relay = await createTestRelay();
    await relay.start();
    await relay.poll([buildFeedStation()]);
    const filePath = await writeTemporaryFile(
      `ref:FR:prix-carburants,brand,name\n${STATION_ID},Esso,`,
    );
    const command = spawnScript(
      'cli.ts',
      { DATABASE_URL: relay.databaseUrl },
      'import-names',
      filePath,
    );

    expect(await command.exitCode).toBe(0);
    await expect
      .poll(relay.getStation, { timeout: WAIT_TIMEOUT_MS })
      .toMatchObject({ brand: 'Esso' });
  });

  test('import-history exits with status 1 and the cause for a bad file', async () => {
    const environment = { DATABASE_URL: await createTestDatabase() };
    const command = spawnScript(
      'cli.ts',
      environment,
      'import-history',
      await writeTemporaryFile('text'),
    );
    expect(await command.exitCode).toBe(1);
    expect(command.getOutput()).toContain('not a complete ZIP file');
  });

  test('export-reports writes only CSV', async () => {
    const command = spawnScript(
      'cli.ts',
      { DATABASE_URL: await createTestDatabase() },
      'export-reports',
    );
    expect(await command.exitCode).toBe(0);
    expect(command.getOutput()).toMatch(/^.*station_id.*\s*$/);
  });

  test('prints the usage for an unknown command', async () => {
    const command = spawnScript('cli.ts', {}, 'import');
    expect(await command.exitCode).toBe(2);
    expect(command.getOutput()).toContain('import-names FILE');
  });
});
