import { z } from 'zod/v3';

import type { StorageService } from '../services/storage';

/** At most 1.5 MB as UTF-8. Android writes a value above 2 MB, then fails to read it. */
const MAX_CHUNK_LENGTH = 500_000;

export const chunkedTextSchema = z.object({ keys: z.array(z.string()), length: z.number() });

/** The location of a text that is stored in several values. */
export type ChunkedText = z.infer<typeof chunkedTextSchema>;

function isHighSurrogate(codeUnit: number): boolean {
  return codeUnit >= 0xd800 && codeUnit <= 0xdbff;
}

export async function writeChunkedText(
  storage: StorageService,
  keyPrefix: string,
  text: string,
): Promise<ChunkedText> {
  const keys: string[] = [];
  let start = 0;
  while (start < text.length) {
    let end = start + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair has no UTF-8 encoding.
    if (isHighSurrogate(text.charCodeAt(end - 1))) end--;
    const key = `${keyPrefix}/${keys.length}`;
    await storage.setItem(key, text.slice(start, end));
    keys.push(key);
    start = end;
  }
  return { keys, length: text.length };
}

/** @throws Error when a chunk is missing or truncated. */
export async function readChunkedText(
  storage: StorageService,
  { keys, length }: ChunkedText,
): Promise<string> {
  const text = (await Promise.all(keys.map((key) => storage.getItem(key)))).join('');
  if (text.length !== length) {
    throw new Error(`stored text must have length ${length}, received ${text.length}`);
  }
  return text;
}
