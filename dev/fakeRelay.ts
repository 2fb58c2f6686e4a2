import {
  countDaysBetween,
  encodeSnapshot,
  toParisDate,
  type NationalAverage,
  type PricePoint,
  type ReportRequest,
  type Station,
  type SubscriptionRequest,
} from '@centilitre/domain';
import type { RelayClient } from '@centilitre/mobile/src/api/relayClient';
import { RelayError } from '@centilitre/mobile/src/api/relayError';
import type { ConnectivityService } from '@centilitre/mobile/src/services/connectivity';

/** An in-memory relay for screen tests. End-to-end tests use the real one. */
export interface FakeRelay extends RelayClient {
  /** Publishes a new snapshot version, polled now. */
  publishStations: (stations: Station[], newestPriceAt?: number) => void;
  points: PricePoint[];
  averages: NationalAverage[];
  subscriptions: Map<string, SubscriptionRequest>;
  reports: ReportRequest[];
  /** While set, every request rejects with it. */
  error: RelayError | null;
  /** While set, every request waits for it first. */
  delay: Promise<void> | null;
}

export function createFakeRelay(connectivity: ConnectivityService): FakeRelay {
  let snapshotText: string | null = null;
  let versionCount = 0;

  async function receiveRequest(): Promise<void> {
    if (!(await connectivity.isConnected())) throw new RelayError('Network Error');
    await fake.delay;
    if (fake.error) throw fake.error;
  }

  const fake: FakeRelay = {
    points: [],
    averages: [],
    subscriptions: new Map(),
    reports: [],
    error: null,
    delay: null,
    publishStations(stations, newestPriceAt = Date.now()) {
      const header = { version: `version-${++versionCount}`, polledAt: Date.now(), newestPriceAt };
      snapshotText = JSON.stringify(encodeSnapshot(header, stations));
    },
    async fetchSnapshot() {
      await receiveRequest();
      if (snapshotText === null) throw new RelayError('no snapshot is published', 503);
      return snapshotText;
    },
    async fetchHistory({ stationId, fuel, days }) {
      await receiveRequest();
      const points = fake.points.filter(
        (point) => point.stationId === stationId && point.fuel === fuel,
      );
      return { points: points.filter((point) => isInLastDays(point.date, days)) };
    },
    async fetchStats({ days }) {
      await receiveRequest();
      return { averages: fake.averages.filter((average) => isInLastDays(average.date, days)) };
    },
    async uploadSubscription(subscription) {
      await receiveRequest();
      fake.subscriptions.set(subscription.installId, subscription);
    },
    async deleteSubscription(installId) {
      await receiveRequest();
      fake.subscriptions.delete(installId);
    },
    async sendReport(report) {
      await receiveRequest();
      fake.reports.push(report);
    },
  };
  return fake;
}

function isInLastDays(date: string, dayCount: number): boolean {
  return countDaysBetween(date, toParisDate(Date.now())) < dayCount;
}
