import type { FuelCode, ReportType } from '@centilitre/domain';

interface ReportTable {
  id: string;
  stationId: string;
  type: ReportType;
  fuel: FuelCode | null;
  observedPriceMilli: number | null;
  note: string | null;
  /** By the phone's clock. */
  createdAt: Date;
  receivedAt: Date;
}

/** Holds the installId for the hourly limit only, with no reference to the report. */
interface ReportLimitTable extends Omit<ReportTable, 'id' | 'observedPriceMilli' | 'note'> {
  installId: string;
}

export interface ReportTables {
  report: ReportTable;
  reportLimit: ReportLimitTable;
}
