import memoizeOne from 'memoize-one';

import { useRuntime } from '../runtime/RuntimeProvider';
import { useSnapshot } from '../store/snapshotStore';
import { computeNationalAverages, type AveragesByFuel } from '../utils/nationalAverages';

function createAveragesSelector(): typeof computeNationalAverages {
  return memoizeOne(computeNationalAverages);
}

/** Computed on the phone, once per snapshot, so that it also works offline. */
export function useNationalAverages(): AveragesByFuel {
  const selectAverages = useRuntime().get(createAveragesSelector);
  const snapshot = useSnapshot();
  return snapshot ? selectAverages(snapshot) : {};
}
