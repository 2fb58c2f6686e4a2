import type { AlertTables } from '../alerts/tables';
import type { ReportTables } from '../reports/tables';

export type DatabaseSchema = AlertTables & ReportTables;
