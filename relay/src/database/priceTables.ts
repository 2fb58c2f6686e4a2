import type { FuelCode, IsoDate } from '@centilitre/domain';

import type { StationRecord } from '../stations/stationRecord';

export interface PriceTables {
  snapshotVersion: {
    sequence: number;
    version: string;
    polledAt: Date;
    newestPriceAt: Date | null;
  };
  station: StationRecord;
  stationName: { stationId: string; name: string | null; brand: string | null };
  /** Has exactly one row. */
  pollState: {
    closuresPolledAt: Date | null;
    shortFileStationCount: number;
    shortFilePollCount: number;
  };
  stationHistory: { stationId: string; fuel: FuelCode; pricesMilli: (number | null)[] };
  nationalAverage: { date: IsoDate; fuel: FuelCode; averageMilli: number; stationCount: number };
}
