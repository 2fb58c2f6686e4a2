import type { FuelCode, PushPayload } from '@centilitre/domain';

/** A change that may alert. One poll yields at most one event per station and fuel. */
export interface PriceEvent {
  type: PushPayload['type'];
  stationId: string;
  fuel: FuelCode;
  priceMilli: number;
  /** Null for a restock of a fuel whose price was never stored. */
  previousPriceMilli: number | null;
  stationTitle: string;
  city: string;
}
