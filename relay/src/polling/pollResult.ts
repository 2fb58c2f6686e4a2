export type PollResult =
  | {
      isIngested: true;
      /** For the daily file, the stations that have a closure. */
      stationCount: number;
      skippedStationCount: number;
      changedStationCount: number;
      priceDropCount: number;
      restockCount: number;
      queuedPushCount: number;
    }
  | { isIngested: false; cause: string };
