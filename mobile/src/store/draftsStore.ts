import { defineStore } from '../runtime/defineStore';
import type { Runtime } from '../runtime/runtime';
import { useStoreState } from '../runtime/RuntimeProvider';

/** Text that was typed but not saved, by field, so that closing a sheet loses nothing. */
const draftsStore = defineStore<Record<string, string | undefined>>({});

export function useDraft(draftKey: string): string | undefined {
  return useStoreState(draftsStore, (drafts) => drafts[draftKey]);
}

export function setDraft(runtime: Runtime, draftKey: string, text: string): void {
  runtime.get(draftsStore).setState({ [draftKey]: text });
}

export function clearDraft(runtime: Runtime, draftKey: string): void {
  runtime.get(draftsStore).setState({ [draftKey]: undefined });
}
