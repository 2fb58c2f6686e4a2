import { gunzipSync } from 'node:zlib';

import { expect, test } from 'vitest';

import { RETAINED_VERSION_COUNT } from '../../src/stations/stationStore';
import { buildDieselStation, buildOtherStations, STATION_ID } from '../support/feedFixtures';
import { createTestRelay } from '../support/testRelay';

const buildStations = (price: number) => [buildDieselStation(price), ...buildOtherStations(9)];

async function createPolledRelay() {
  const relay = await createTestRelay();
  await relay.poll(buildStations(1.8));
  return { relay, version: (await relay.getSnapshot()).version };
}

test('answers 503 before the first poll', async () => {
  const response = await (await createTestRelay()).server.inject('/snapshot');
  expect([response.statusCode, response.json().code]).toEqual([503, 'snapshot_unavailable']);
});

test('sends gzip with the cache headers', async () => {
  const { relay } = await createPolledRelay();
  const headers = { 'accept-encoding': 'br, gzip' };
  const response = await relay.server.inject({ url: '/snapshot', headers });
  expect(response.headers).toMatchObject({
    'content-encoding': 'gzip',
    'cache-control': 'public, max-age=0, s-maxage=30',
    vary: 'Accept-Encoding',
  });
  expect(JSON.parse(gunzipSync(response.rawPayload).toString())).toEqual(
    await relay.getJson('/snapshot'),
  );
});

test('sends plain JSON to a client that refuses gzip', async () => {
  const { relay, version } = await createPolledRelay();
  const headers = { 'accept-encoding': 'gzip;q=0' };
  const response = await relay.server.inject({ url: '/snapshot', headers });
  expect([response.headers['content-encoding'], response.json().version]).toEqual([
    undefined,
    version,
  ]);
});

test('sends only the changed price since a known version', async () => {
  const { relay, version } = await createPolledRelay();
  await relay.poll(buildStations(1.7));
  expect(await relay.getJson(`/snapshot?since=${version}`)).toMatchObject({
    baseVersion: version,
    stations: { id: [STATION_ID], hasDetails: [0] },
    prices: { price: [1700] },
  });
});

test('sends no stations since the current version', async () => {
  const { relay, version } = await createPolledRelay();
  const body = await relay.getJson(`/snapshot?since=${version}`);
  expect(body).toMatchObject({ version, baseVersion: version, stations: { id: [] } });
});

test.each(['since=unknown', 'since=', 'since=a&since=b'])(
  'sends everything for %s',
  async (query) => {
    const { relay } = await createPolledRelay();
    expect(await relay.getJson(`/snapshot?${query}`)).toEqual(await relay.getJson('/snapshot'));
  },
);

test('sends everything since a version that is too old', async () => {
  const { relay, version } = await createPolledRelay();
  await relay.database.pool.query(
    `insert into snapshot_version select sequence, sequence::text, now(), null
     from generate_series(2, ${RETAINED_VERSION_COUNT}) as sequence`,
  );
  await relay.poll(buildStations(1.7));
  expect((await relay.getJson(`/snapshot?since=${version}`)).baseVersion).toBeNull();
});

test('keeps its snapshot while a restore has loaded the versions but not the stations', async () => {
  const { relay } = await createPolledRelay();
  await relay.database.pool.query(`
    update snapshot_version set version = 'restored';
    delete from station`);

  await expect(relay.refreshSnapshot()).rejects.toThrow('a restore is incomplete');
  expect(await relay.getPrice()).toMatchObject({ price: 1.8 });
});

test('a poll rewrites only the changed row', async () => {
  const { relay } = await createPolledRelay();
  await relay.poll(buildStations(1.7));
  const { rows } = await relay.database.pool.query(
    `select id from station where xmin = (select xmin from snapshot_version where sequence = 2)`,
  );
  expect(rows).toEqual([{ id: STATION_ID }]);
});
