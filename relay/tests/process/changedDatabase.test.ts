import { expect, test } from 'vitest';

import { buildDieselStation } from '../support/feedFixtures';
import { startRelayProcess, waitUntil } from '../support/processes';
import { createTestRelay } from '../support/testRelay';

async function createPolledRelay(price: number) {
  const relay = await createTestRelay();
  await relay.poll([buildDieselStation(price)]);
  return relay;
}

test("a relay on another database answers the first one's version in full", async () => {
  const { version } = await (await createPolledRelay(1.8)).getSnapshot();
  const relayProcess = await startRelayProcess((await createPolledRelay(1.7)).databaseUrl);

  expect(await relayProcess.getJson(`/snapshot?since=${version}`)).toMatchObject({
    baseVersion: null,
    prices: { price: [1700] },
  });
});

test('a running relay answers a version that a restore has discarded in full', async () => {
  const relay = await createPolledRelay(1.8);
  await relay.database.pool.query('create table station_backup as table station');
  await relay.poll([buildDieselStation(1.7)]);
  const relayProcess = await startRelayProcess(relay.databaseUrl);
  const discardedVersion = (await relayProcess.getJson('/snapshot')).version;

  await relay.database.pool.query(`
    delete from snapshot_version where sequence > 1;
    delete from station;
    insert into station table station_backup`);
  // This poll reuses the sequence number of the discarded version.
  await relay.poll([buildDieselStation(1.9)]);
  const { version } = await relay.getSnapshot();
  await waitUntil(async () => (await relayProcess.getJson('/snapshot')).version === version);

  expect(await relayProcess.getJson(`/snapshot?since=${discardedVersion}`)).toMatchObject({
    baseVersion: null,
    prices: { price: [1900] },
  });
});
