import { applySnapshotBodies, FUEL_CODES, MINUTE_MS, toParisTime } from '@centilitre/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  buildFeedStation,
  buildOtherStations,
  buildPrice,
  buildShortage,
} from '../support/feedFixtures';
import { createTestRelay } from '../support/testRelay';

const STATION_IDS = ['5100009', '35000001', '35000002', '75001001'];
const MINUTES_PER_DAY = 1440;

const stationArbitrary = fc.record({
  address: fc.constantFrom('Rue de Nantes', 'RN 7'),
  isMotorway: fc.boolean(),
  isClosed: fc.boolean(),
  fuelStates: fc.array(fc.constantFrom(1.7, 1.8, 0.6, 9, 'temporaire', 'definitive', null), {
    maxLength: FUEL_CODES.length,
  }),
});

const stepArbitrary = fc.record({
  minuteCount: fc.constantFrom(10, 10, MINUTES_PER_DAY, 91 * MINUTES_PER_DAY),
  isDailyFile: fc.constantFrom(false, false, false, true),
  stations: fc.tuple(...STATION_IDS.map(() => fc.option(stationArbitrary, { freq: 2 }))),
});

function buildStation(id: string, { fuelStates, isClosed, ...site }, time: string) {
  return buildFeedStation({
    id,
    ...site,
    prices: fuelStates.flatMap((state, index) =>
      typeof state === 'number' && !isClosed ? buildPrice(state, time, FUEL_CODES[index]) : [],
    ),
    shortages: fuelStates.flatMap((state, index) =>
      typeof state === 'string' ? buildShortage(state, time, FUEL_CODES[index]) : [],
    ),
    closures: isClosed ? [{ type: 'T', start: `${time}:00` }] : [],
  });
}

test('any earlier snapshot plus its changes equals the next full snapshot', async () => {
  const relay = await createTestRelay();

  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 6, maxLength: 6 }),
    async (steps) => {
      await relay.database.pool.query(
        'truncate snapshot_version, station, station_history cascade',
      );
      const snapshots = [];
      for (const [stepIndex, step] of steps.entries()) {
        const parisTime = toParisTime(relay.clock.now() + step.minuteCount * MINUTE_MS);
        const time = `${parisTime.date} ${parisTime.time}`;
        const stations = [
          ...step.stations.flatMap((station, index) =>
            station ? buildStation(STATION_IDS[index], station, time) : [],
          ),
          ...buildOtherStations(100, time),
        ];
        relay.setTime(time);
        await (step.isDailyFile && stepIndex > 0
          ? relay.pollDaily(stations)
          : relay.poll(stations));

        const expectedSnapshot = applySnapshotBodies(null, [await relay.getJson('/snapshot')]);
        for (const base of snapshots) {
          const changes = await relay.getJson(`/snapshot?since=${base.version}`);
          expect(changes.baseVersion).toBe(base.version);
          expect(applySnapshotBodies(base, [changes]).stations).toEqual(expectedSnapshot.stations);
        }
        snapshots.push(expectedSnapshot);
      }
    },
  );
  await fc.assert(property, { seed: 20261014, numRuns: 20, endOnFailure: true });
});
