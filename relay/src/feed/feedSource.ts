const MAX_ZIP_BYTES = 20_000_000;
const DEFAULT_TIMEOUT_MS = 30_000;

/** Each function returns the bytes of a ZIP file. */
export interface FeedSource {
  /** Current prices and shortages. */
  fetchPrices: () => Promise<Buffer>;
  /** The previous day's file, which alone lists closures. */
  fetchDaily: () => Promise<Buffer>;
}

interface HttpFeedOptions {
  baseUrl: string;
  /** Covers the whole download. */
  timeoutMs?: number;
}

async function readLimitedBody(body: AsyncIterable<Uint8Array>): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of body) {
    byteCount += chunk.length;
    if (byteCount > MAX_ZIP_BYTES) throw new Error(`body exceeds ${MAX_ZIP_BYTES} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

export function createHttpFeedSource({
  baseUrl,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: HttpFeedOptions): FeedSource {
  async function downloadFile(path: string): Promise<Buffer> {
    try {
      const response = await fetch(`${baseUrl.replace(/\/$/, '')}/${path}`, {
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (response.ok && response.body) return await readLimitedBody(response.body);
      await response.body?.cancel();
      throw new Error(`HTTP status ${response.status}`);
    } catch (cause) {
      throw new Error(`cannot download ${path}`, { cause });
    }
  }

  return {
    fetchPrices: () => downloadFile('instantane_ruptures'),
    fetchDaily: () => downloadFile('jour'),
  };
}
