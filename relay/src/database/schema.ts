import type { AlertTables } from '../alerts/tables';
import type { ReportTables } from '../reports/tables';
import type { PriceTables } from './priceTables';

export type DatabaseSchema = PriceTables & AlertTables & ReportTables;
