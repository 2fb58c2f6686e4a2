import { buildSearchIndex, type SearchIndex, type Snapshot } from '@centilitre/domain';
import memoizeOne from 'memoize-one';
import { useEffect, useState } from 'react';

import { useRuntime } from '../runtime/RuntimeProvider';
import { useSnapshot } from '../store/snapshotStore';

/** Lets the screen's first frame and the keyboard's animation start first. */
const BUILD_DELAY_MS = 50;

function createIndexBuilder(): (snapshot: Snapshot | null) => SearchIndex {
  return memoizeOne((snapshot: Snapshot | null) => buildSearchIndex(snapshot?.stations ?? []));
}

/** Returns null until the index is built. Without a snapshot, it holds the bundled towns only. */
export function useSearchIndex(): SearchIndex | null {
  const buildIndex = useRuntime().get(createIndexBuilder);
  const snapshot = useSnapshot();
  const [index, setIndex] = useState<SearchIndex | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setIndex(buildIndex(snapshot)), BUILD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [buildIndex, snapshot]);

  return index;
}
