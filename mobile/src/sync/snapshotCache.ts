import { applySnapshotBodies, encodeSnapshot, type Snapshot } from '@centilitre/domain';
import { z } from 'zod/v3';

import type { StorageService } from '../services/storage';
import {
  chunkedTextSchema,
  readChunkedText,
  writeChunkedText,
  type ChunkedText,
} from './chunkedText';

const MANIFEST_KEY = 'snapshot/manifest';
const CHUNK_KEY_PREFIX = 'snapshot/chunks/';
const MANIFEST_FORMAT = 1;

/** Past either limit, the stored responses are replaced by one full body, to keep launch fast. */
const MAX_CHANGE_COUNT = 12;
const MAX_CHANGES_LENGTH = 200_000;

const manifestSchema = z.object({
  format: z.literal(MANIFEST_FORMAT),
  /** A full body, then the changes received since. */
  responses: z.array(chunkedTextSchema),
});

export interface SnapshotResponse {
  text: string;
  /** Null for a full snapshot. */
  baseVersion: string | null;
}

/**
 * Stores relay responses as they arrived. New chunks are written first and the manifest that
 * lists them last, so a process killed in between leaves the previous snapshot whole.
 * Calls must not overlap.
 */
export interface SnapshotCache {
  /** Returns null when nothing usable is stored. */
  load: () => Promise<Snapshot | null>;
  /** `snapshot` is the result of applying `response`. */
  save: (snapshot: Snapshot, response: SnapshotResponse) => Promise<void>;
  /** Removes what an interrupted or superseded write left. */
  removeOrphanChunks: () => Promise<void>;
}

export function createSnapshotCache(storage: StorageService): SnapshotCache {
  let responses: ChunkedText[] = [];
  let storedVersion: string | null = null;

  async function load(): Promise<Snapshot | null> {
    try {
      const manifest = manifestSchema.parse(
        JSON.parse((await storage.getItem(MANIFEST_KEY)) ?? ''),
      );
      const results = await Promise.allSettled(
        manifest.responses.map(async (response): Promise<unknown> =>
          JSON.parse(await readChunkedText(storage, response)),
        ),
      );
      // A corrupt change loses only itself and the later ones.
      const bodies: unknown[] = [];
      for (const result of results) {
        if (result.status === 'rejected') break;
        bodies.push(result.value);
      }
      const snapshot = applySnapshotBodies(null, bodies);
      responses = manifest.responses.slice(0, bodies.length);
      storedVersion = snapshot.version;
      return snapshot;
    } catch {
      // Absent or corrupt: the next download is a full one, and replaces it.
      return null;
    }
  }

  function canAppend({ text, baseVersion }: SnapshotResponse): boolean {
    const changes = responses.slice(1);
    const changesLength = changes.reduce((sum, change) => sum + change.length, text.length);
    return (
      baseVersion !== null &&
      baseVersion === storedVersion &&
      changes.length < MAX_CHANGE_COUNT &&
      changesLength <= MAX_CHANGES_LENGTH
    );
  }

  async function removeOrphanChunks(): Promise<void> {
    const usedKeys = new Set(responses.flatMap((response) => response.keys));
    const orphanKeys = (await storage.getAllKeys()).filter(
      (key) => key.startsWith(CHUNK_KEY_PREFIX) && !usedKeys.has(key),
    );
    if (orphanKeys.length > 0) await storage.multiRemove(orphanKeys);
  }

  async function save(snapshot: Snapshot, response: SnapshotResponse): Promise<void> {
    if (snapshot.version === storedVersion) return;
    const isAppended = canAppend(response);
    const text =
      isAppended || response.baseVersion === null
        ? response.text
        : JSON.stringify(encodeSnapshot(snapshot, snapshot.stations));
    try {
      const keyPrefix = `${CHUNK_KEY_PREFIX}${snapshot.version}/${isAppended ? 'changes' : 'full'}`;
      const written = await writeChunkedText(storage, keyPrefix, text);
      const nextResponses = isAppended ? [...responses, written] : [written];
      const manifest = { format: MANIFEST_FORMAT, responses: nextResponses };
      await storage.setItem(MANIFEST_KEY, JSON.stringify(manifest));
      responses = nextResponses;
      storedVersion = snapshot.version;
    } finally {
      await removeOrphanChunks();
    }
  }

  return { load, save, removeOrphanChunks };
}
