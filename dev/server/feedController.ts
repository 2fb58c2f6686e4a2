import type { Relay } from '@centilitre/relay/createRelay';
import { HttpError } from '@centilitre/relay/http/errors';
import type { PollResult } from '@centilitre/relay/polling/pollResult';
import { createSerialQueue } from '@centilitre/relay/serialQueue';

import { indexStationXml, unzipFeedXml } from '../feed/editFeedXml';
import type { FakeFeed } from '../feed/fakeFeed';
import type { PreparedFeed } from './feedModes';

/** Runs one change and its poll at a time. Each resolves after the poll and its pushes. */
export interface FeedController {
  editPrices: (edit: (fakeFeed: FakeFeed) => void) => Promise<PollResult>;
  uploadPrices: (zipBytes: Buffer) => Promise<PollResult>;
  uploadDaily: (zipBytes: Buffer) => Promise<PollResult>;
  /** Polls the files that the fake feed has; with `shouldRebuild`, as of the clock's time. */
  pollFiles: (options?: { shouldRebuild: boolean }) => Promise<PollResult[]>;
  waitUntilIdle: () => Promise<void>;
}

export function createFeedController(relay: Relay, preparedFeed: PreparedFeed): FeedController {
  const { fakeFeed, generatedStationIds } = preparedFeed;
  const queue = createSerialQueue();

  function requireFakeFeed(): FakeFeed {
    if (fakeFeed) return fakeFeed;
    throw new HttpError(409, 'feed_is_live', 'the feed cannot be changed when DEV_FEED is live');
  }

  async function assertNoRealStations(zipBytes: Buffer): Promise<void> {
    if (!generatedStationIds) return;
    // An unreadable file has no stations; the relay rejects it and gives the cause.
    const xml = await unzipFeedXml(zipBytes).catch(() => '');
    const foreignId = [...indexStationXml(xml).keys()].find((id) => !generatedStationIds.has(id));
    if (foreignId === undefined) return;
    const message = `station ${foreignId} must not mix with generated stations; restart with DEV_FEED=none`;
    throw new HttpError(422, 'feed_rejected', message);
  }

  async function pollPrices(): Promise<PollResult> {
    const result = await relay.pollFeed();
    if (result.isIngested) await requireFakeFeed().commitUpload();
    await relay.waitForPushDelivery();
    return result;
  }

  return {
    editPrices: (edit) =>
      queue.run(() => {
        edit(requireFakeFeed());
        return pollPrices();
      }),
    uploadPrices: (zipBytes) =>
      queue.run(async () => {
        await assertNoRealStations(zipBytes);
        requireFakeFeed().uploadPrices(zipBytes);
        return pollPrices();
      }),
    uploadDaily: (zipBytes) =>
      queue.run(async () => {
        await assertNoRealStations(zipBytes);
        requireFakeFeed().uploadDaily(zipBytes);
        return relay.pollClosures();
      }),
    pollFiles: (options) =>
      queue.run(async () => {
        if (!fakeFeed?.hasPrices()) return [];
        if (options?.shouldRebuild) fakeFeed.rebuild();
        const results = [await pollPrices()];
        if (fakeFeed.hasDaily()) results.push(await relay.pollClosures());
        return results;
      }),
    waitUntilIdle: queue.waitUntilIdle,
  };
}
