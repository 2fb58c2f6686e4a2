import { REPORT_INTERVAL_MS, reportSchema, type Report } from '@centilitre/domain';
import { z } from 'zod/v3';

import { definePersistedStore, defineStoredList } from '../runtime/defineStore';
import type { Runtime } from '../runtime/runtime';
import { useStoreState } from '../runtime/RuntimeProvider';

const MAX_REPORT_COUNT = 100;

const storedReportSchema = z.object({
  report: reportSchema,
  status: z.enum(['queued', 'sent', 'failed']),
  attemptCount: z.number().int().nonnegative(),
  lastAttemptAt: z.number().nullable(),
  /** The cause of the last failed attempt. */
  failure: z.enum(['unavailable', 'rejected', 'duplicate']).nullable(),
});

export type StoredReport = z.infer<typeof storedReportSchema>;
export type DeliveryState = Omit<StoredReport, 'report'>;

export const QUEUED_STATE: DeliveryState = {
  status: 'queued',
  attemptCount: 0,
  lastAttemptAt: null,
  failure: null,
};

/** Newest first. */
const reportsStore = definePersistedStore(
  'reports',
  z.object({ reports: defineStoredList(storedReportSchema) }),
);

export function useReports(): StoredReport[] {
  return useStoreState(reportsStore, (state) => state.reports);
}

export function listReports(runtime: Runtime): StoredReport[] {
  return runtime.get(reportsStore).getState().reports;
}

export function updateDeliveryState(
  runtime: Runtime,
  reportId: string,
  changes: Partial<DeliveryState>,
): void {
  const reports = listReports(runtime).map((stored) =>
    stored.report.id === reportId ? { ...stored, ...changes } : stored,
  );
  runtime.get(reportsStore).setState({ reports });
}

export function removeReport(runtime: Runtime, reportId: string): void {
  const reports = listReports(runtime).filter(({ report }) => report.id !== reportId);
  runtime.get(reportsStore).setState({ reports });
}

export function restoreReport(runtime: Runtime, stored: StoredReport): void {
  const reports = [...listReports(runtime), stored].sort(
    (first, second) => Date.parse(second.report.createdAt) - Date.parse(first.report.createdAt),
  );
  runtime.get(reportsStore).setState({ reports });
}

/** Failed reports do not count: the relay has not accepted them. */
export function exceedsHourlyLimit(runtime: Runtime, candidate: Report): boolean {
  return listReports(runtime).some(
    ({ report, status }) =>
      status !== 'failed' &&
      report.id !== candidate.id &&
      report.stationId === candidate.stationId &&
      report.type === candidate.type &&
      (report.fuel ?? null) === (candidate.fuel ?? null) &&
      Math.abs(Date.parse(report.createdAt) - Date.parse(candidate.createdAt)) < REPORT_INTERVAL_MS,
  );
}

export type ReportRefusal = 'hourlyLimit' | 'listFull' | 'writeFailed';

/** Returns null once the report is stored. In a full list, it replaces the oldest sent report. */
export async function enqueueReport(
  runtime: Runtime,
  report: Report,
): Promise<ReportRefusal | null> {
  if (exceedsHourlyLimit(runtime, report)) return 'hourlyLimit';

  let reports = listReports(runtime);
  if (reports.length >= MAX_REPORT_COUNT) {
    const oldestSent = reports.findLast(({ status }) => status === 'sent');
    if (!oldestSent) return 'listFull';
    reports = reports.filter((stored) => stored !== oldestSent);
  }

  const store = runtime.get(reportsStore);
  store.setState({ reports: [{ report, ...QUEUED_STATE }, ...reports] });
  try {
    await store.save();
    return null;
  } catch {
    removeReport(runtime, report.id);
    return 'writeFailed';
  }
}
