import { isPriceInRange, toEuros, type FuelCode } from '@centilitre/domain';
import type { Clock } from '@centilitre/relay/clock';
import type { FeedSource } from '@centilitre/relay/feed/feedSource';
import { HttpError } from '@centilitre/relay/http/errors';

import { computeBasePriceMilli } from '../generator/priceModel';
import {
  indexStationXml,
  listFuelPrices,
  replaceFuelElements,
  unzipFeedXml,
  type FuelElements,
} from './editFeedXml';
import { buildPriceElement, buildShortageElement, zipFeedXml } from './feedFile';

/** Returns the feed's XML as of `now`. */
type XmlBuilder = (now: number) => string;

interface FakeFeedOptions {
  clock: Clock;
  buildPricesXml?: XmlBuilder;
  buildDailyXml?: XmlBuilder;
}

/** A feed that serves a base file with edits applied, or uploaded bytes unchanged. */
export interface FakeFeed extends FeedSource {
  hasPrices: () => boolean;
  hasDaily: () => boolean;
  /** Rebuilds the base file for the clock's time. Edits stay. */
  rebuild: () => void;
  /** Serves the bytes until they are committed, or until an edit returns to the base file. */
  uploadPrices: (zipBytes: Buffer) => void;
  /** Makes the uploaded bytes, which the relay has accepted, the base of later edits. */
  commitUpload: () => Promise<void>;
  uploadDaily: (zipBytes: Buffer) => void;
  setPrice: (stationId: string, fuel: FuelCode, price: number) => void;
  setShortage: (stationId: string, fuel: FuelCode, isOutOfStock: boolean) => void;
}

export function createFakeFeed(options: FakeFeedOptions): FakeFeed {
  const { clock, buildDailyXml } = options;
  let { buildPricesXml } = options;
  let baseXml = buildPricesXml?.(clock.now());
  let uploadedPrices: Buffer | undefined;
  let uploadedDaily: Buffer | undefined;
  const elementsByStationId = new Map<string, FuelElements>();
  const editedPrices = new Map<string, number>();

  function requireBaseXml(): string {
    if (baseXml !== undefined) return baseXml;
    throw new HttpError(409, 'feed_missing', 'there is no feed yet; send one to POST /dev/feed');
  }

  function requireStationXml(stationId: string): string {
    const stationXml = indexStationXml(requireBaseXml()).get(stationId);
    if (stationXml !== undefined) return stationXml;
    throw new HttpError(404, 'station_not_found', `stationId ${stationId} is not in the feed`);
  }

  function setElement(stationId: string, fuel: FuelCode, element: string): void {
    requireStationXml(stationId);
    const elements: FuelElements = elementsByStationId.get(stationId) ?? new Map();
    elementsByStationId.set(stationId, elements.set(fuel, element));
    uploadedPrices = undefined;
  }

  function setPrice(stationId: string, fuel: FuelCode, price: number): void {
    setElement(stationId, fuel, buildPriceElement({ fuel, price, updatedAt: clock.now() }));
    editedPrices.set(`${stationId}/${fuel}`, price);
  }

  function findMedianPrice(xml: string, fuel: FuelCode): number | undefined {
    const prices = listFuelPrices(xml, fuel).filter(isPriceInRange);
    return prices.sort((first, second) => first - second)[Math.floor(prices.length / 2)];
  }

  function findRestockPrice(stationId: string, fuel: FuelCode): number {
    return (
      editedPrices.get(`${stationId}/${fuel}`) ??
      findMedianPrice(requireStationXml(stationId), fuel) ??
      findMedianPrice(requireBaseXml(), fuel) ??
      toEuros(computeBasePriceMilli(fuel, clock.now()))
    );
  }

  return {
    async fetchPrices() {
      return (
        uploadedPrices ?? zipFeedXml(replaceFuelElements(requireBaseXml(), elementsByStationId))
      );
    },
    async fetchDaily() {
      if (uploadedDaily) return uploadedDaily;
      if (!buildDailyXml) throw new Error('there is no daily file; send one to POST /dev/daily');
      return zipFeedXml(buildDailyXml(clock.now()));
    },
    hasPrices: () => uploadedPrices !== undefined || baseXml !== undefined,
    hasDaily: () => uploadedDaily !== undefined || buildDailyXml !== undefined,
    rebuild() {
      if (buildPricesXml) baseXml = buildPricesXml(clock.now());
    },
    uploadPrices(zipBytes) {
      uploadedPrices = zipBytes;
    },
    async commitUpload() {
      if (!uploadedPrices) return;
      baseXml = await unzipFeedXml(uploadedPrices);
      buildPricesXml = undefined;
      uploadedPrices = undefined;
      elementsByStationId.clear();
      editedPrices.clear();
    },
    uploadDaily(zipBytes) {
      uploadedDaily = zipBytes;
    },
    setPrice,
    setShortage(stationId, fuel, isOutOfStock) {
      if (isOutOfStock) {
        const element = buildShortageElement({ fuel, type: 'temporaire', since: clock.now() });
        setElement(stationId, fuel, element);
      } else {
        setPrice(stationId, fuel, findRestockPrice(stationId, fuel));
      }
    },
  };
}
