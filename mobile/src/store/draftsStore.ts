import { defineStore } from '../runtime/defineStore';
import { useRuntime, useStoreState } from '../runtime/RuntimeProvider';

/** What was entered but not saved, by form, so that closing a sheet loses nothing. */
const draftsStore = defineStore<Record<string, unknown>>({});

interface Draft<Value> {
  value: Value;
  setValue: (value: Value) => void;
  /** Returns to `savedValue`. */
  clear: () => void;
}

/** Like `useState`, but it outlives the component. `draftKey` starts with the form's name. */
export function useDraft<Value>(draftKey: string, savedValue: Value): Draft<Value> {
  const store = useRuntime().get(draftsStore);
  const draftValue = useStoreState(draftsStore, (drafts) => drafts[draftKey] as Value | undefined);
  return {
    value: draftValue ?? savedValue,
    setValue: (value) => store.setState({ [draftKey]: value }),
    clear: () => store.setState({ [draftKey]: undefined }),
  };
}
