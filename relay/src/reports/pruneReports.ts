import { DAY_MS, HOUR_MS } from '@centilitre/domain';

import type { Database } from '../database/connection';

const REPORT_RETENTION_MS = 90 * DAY_MS;

/** Leaves two hours between prunings before an installId exceeds the promised 24 hours. */
const INSTALL_ID_RETENTION_MS = 22 * HOUR_MS;

export async function pruneReports(database: Database, now: number): Promise<void> {
  await database.sql
    .deleteFrom('reportLimit')
    .where('receivedAt', '<=', new Date(now - INSTALL_ID_RETENTION_MS))
    .execute();
  await database.sql
    .deleteFrom('report')
    .where('receivedAt', '<=', new Date(now - REPORT_RETENTION_MS))
    .execute();
}
