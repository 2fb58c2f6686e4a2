import { REPORT_INTERVAL_MS, toMilliEuros, type ReportRequest } from '@centilitre/domain';

import { lockInstall } from '../database/advisoryLocks';
import type { Database } from '../database/connection';
import { HttpError } from '../http/errors';

/**
 * Stores the report, unless its id is already stored.
 * @throws HttpError with status 409 when the install exceeds the hourly limit.
 */
export async function saveReport(
  database: Database,
  report: ReportRequest,
  now: number,
): Promise<void> {
  const { id, installId, stationId, type, observedPrice, note } = report;
  const fuel = report.fuel ?? null;
  const createdAt = Date.parse(report.createdAt);
  const sharedColumns = {
    stationId,
    type,
    fuel,
    createdAt: new Date(createdAt),
    receivedAt: new Date(now),
  };

  await database.sql.transaction().execute(async (transaction) => {
    await lockInstall(transaction, installId);
    const insertedReport = await transaction
      .insertInto('report')
      .values({
        id,
        observedPriceMilli: observedPrice ? toMilliEuros(observedPrice) : null,
        note,
        ...sharedColumns,
      })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!insertedReport) return;

    // Queued reports can arrive out of order, so the interval extends in both directions.
    const similarReport = await transaction
      .selectFrom('reportLimit')
      .select('createdAt')
      .where((where) => where.and({ installId, stationId, type }))
      .where('fuel', 'is not distinct from', fuel)
      .where('createdAt', '>', new Date(createdAt - REPORT_INTERVAL_MS))
      .where('createdAt', '<', new Date(createdAt + REPORT_INTERVAL_MS))
      .executeTakeFirst();
    if (similarReport) {
      throw new HttpError(
        409,
        'duplicate_report',
        `a ${type} report for station ${stationId} and the same fuel was created within an hour of createdAt`,
      );
    }

    await transaction
      .insertInto('reportLimit')
      .values({ installId, ...sharedColumns })
      .execute();
  });
}
