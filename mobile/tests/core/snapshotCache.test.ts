import { applySnapshotBodies, encodeSnapshot, encodeSnapshotChanges } from '@centilitre/domain';

import { createFakeStorage } from '../../../dev/fakeStorage';
import { buildStation, FIXTURE_NOW } from '../../../dev/fixtures/stations';
import { readChunkedText, writeChunkedText } from '../../src/sync/chunkedText';
import { createSnapshotCache } from '../../src/sync/snapshotCache';

const buildHeader = (version) => ({ version, polledAt: FIXTURE_NOW, newestPriceAt: FIXTURE_NOW });

/** About 2.4 MB as UTF-8: above Android's limit for one value, like a national snapshot. */
function buildFullBody(version) {
  const stations = Array.from({ length: 100 }, (_, index) =>
    buildStation({ id: String(index), address: 'Rue de l’Église '.repeat(1250) }),
  );
  return encodeSnapshot(buildHeader(version), stations);
}

function buildChangeBody(baseVersion, version, diesel) {
  const { prices } = buildStation({ id: '0', prices: { diesel } });
  const stationChanges = [{ id: '0', details: null, prices, removedFuels: [] }];
  return encodeSnapshotChanges(buildHeader(version), {
    baseVersion,
    stationChanges,
    removedStationIds: [],
  });
}

async function saveBodies(storage, bodies) {
  const cache = createSnapshotCache(storage);
  let snapshot = await cache.load();
  for (const body of bodies) {
    snapshot = applySnapshotBodies(snapshot, [body]);
    await cache.save(snapshot, { text: JSON.stringify(body), baseVersion: body.baseVersion });
  }
  return snapshot;
}

const loadSnapshot = (storage) => createSnapshotCache(storage).load();
const listChunkKeys = (storage) =>
  [...storage.values.keys()].filter((key) => key.includes('chunks'));

async function saveUntilKilled(storage, body, writeCount) {
  storage.remainingWriteCount = writeCount;
  void saveBodies(storage, [body]);
  await new Promise((resolve) => setTimeout(resolve));
  storage.remainingWriteCount = Infinity;
}

test('a snapshot above 2 MB is read back whole', async () => {
  const storage = createFakeStorage();
  const expectedSnapshot = await saveBodies(storage, [buildFullBody('a')]);
  expect((await loadSnapshot(storage)).stations).toEqual(expectedSnapshot.stations);
});

test('successive full snapshots stay within 6 MB', async () => {
  const storage = createFakeStorage();
  await saveBodies(storage, ['a', 'b', 'c', 'd'].map(buildFullBody));
  expect((await loadSnapshot(storage)).version).toBe('d');
});

test('a change is stored without writing the full snapshot again', async () => {
  const storage = createFakeStorage();
  await saveBodies(storage, [buildFullBody('a')]);
  const setItem = jest.spyOn(storage, 'setItem');
  await saveBodies(storage, [buildChangeBody('a', 'b', 1.5)]);
  expect(Math.max(...setItem.mock.calls.map(([, value]) => value.length))).toBeLessThan(2000);
});

test('a long run of changes is compacted and keeps the last price', async () => {
  const storage = createFakeStorage();
  const changes = Array.from({ length: 30 }, (_, index) =>
    buildChangeBody(String(index), String(index + 1), 1 + index / 100),
  );
  await saveBodies(storage, [buildFullBody('0'), ...changes]);
  expect(listChunkKeys(storage).length).toBeLessThan(15);
  expect((await loadSnapshot(storage)).stationsById.get('0').prices.diesel.price).toBe(1.29);
});

test.each([
  [0, 'a'],
  [2, 'a'],
  [5, 'a'],
  [6, 'b'],
])(
  'a process killed after %i writes leaves version %s whole',
  async (writeCount, expectedVersion) => {
    const storage = createFakeStorage();
    await saveBodies(storage, [buildFullBody('a')]);
    await saveUntilKilled(storage, buildFullBody('b'), writeCount);
    expect(await loadSnapshot(storage)).toMatchObject({
      version: expectedVersion,
      stations: { length: 100 },
    });
  },
);

test('the chunks of an interrupted write are removed', async () => {
  const storage = createFakeStorage();
  await saveBodies(storage, [buildFullBody('a')]);
  const expectedKeys = listChunkKeys(storage);
  await saveUntilKilled(storage, buildFullBody('b'), 2);
  const cache = createSnapshotCache(storage);
  await cache.load();
  await cache.removeOrphanChunks();
  expect(listChunkKeys(storage)).toEqual(expectedKeys);
});

test('a write to full storage fails and keeps the previous snapshot', async () => {
  const storage = createFakeStorage();
  await saveBodies(storage, [buildFullBody('a')]);
  storage.capacityBytes = 3_500_000;
  await expect(saveBodies(storage, [buildFullBody('b')])).rejects.toThrow('full');
  expect((await loadSnapshot(storage)).version).toBe('a');
});

test('a corrupt change loses only that change', async () => {
  const storage = createFakeStorage();
  await saveBodies(storage, [buildFullBody('a'), buildChangeBody('a', 'b', 1.5)]);
  storage.values.set(listChunkKeys(storage).at(-1), 'corrupt');
  expect((await loadSnapshot(storage)).version).toBe('a');
});

test('a snapshot with a missing chunk is not loaded', async () => {
  const storage = createFakeStorage();
  await saveBodies(storage, [buildFullBody('a')]);
  storage.values.delete(listChunkKeys(storage)[1]);
  expect(await loadSnapshot(storage)).toBeNull();
});

test('a chunk boundary never splits a surrogate pair', async () => {
  const storage = createFakeStorage();
  const text = `a${'🚗'.repeat(300_000)}`;
  const location = await writeChunkedText(storage, 'text', text);
  for (const [key, chunk] of storage.values) storage.values.set(key, Buffer.from(chunk).toString());
  expect((await readChunkedText(storage, location)) === text).toBe(true);
});
