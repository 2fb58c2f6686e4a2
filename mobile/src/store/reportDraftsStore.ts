import { defineStore } from '../runtime/defineStore';
import type { Runtime } from '../runtime/runtime';
import { useStoreState } from '../runtime/RuntimeProvider';
import type { ReportDraft } from '../utils/reportDraft';

/** What the user changed in each station's form, by station id. It outlives the sheet. */
const reportDraftsStore = defineStore<Record<string, Partial<ReportDraft> | undefined>>({});

export function useReportDraftChanges(stationId: string): Partial<ReportDraft> | undefined {
  return useStoreState(reportDraftsStore, (drafts) => drafts[stationId]);
}

export function updateReportDraft(
  runtime: Runtime,
  stationId: string,
  changes: Partial<ReportDraft>,
): void {
  runtime
    .get(reportDraftsStore)
    .setState((drafts) => ({ [stationId]: { ...drafts[stationId], ...changes } }));
}

export function clearReportDraft(runtime: Runtime, stationId: string): void {
  runtime.get(reportDraftsStore).setState({ [stationId]: undefined });
}
