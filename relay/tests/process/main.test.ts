import { describe, expect, test } from 'vitest';

import { buildFeedStation, STATION_ID } from '../support/feedFixtures';
import { spawnScript, startRelayProcess } from '../support/processes';
import { createTestDatabase, createTestRelay, writeTemporaryFile } from '../support/testRelay';

const WAIT_TIMEOUT_MS = 40_000;

describe('relay', () => {
  test('logs each push platform that has no credentials', async () => {
    const log = (await startRelayProcess(await createTestDatabase())).getOutput();
    expect(log).toContain('"platform":"ios","msg":"push credentials are missing');
    expect(log).toContain('"platform":"android","msg":"push credentials are missing');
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
