import { crc32 } from 'node:zlib';

import yauzl from 'yauzl';

export interface ArchiveOptions {
  maxXmlBytes: number;
  /** Receives the fraction of the XML that has been read, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

async function openArchive(zipBytes: Buffer): Promise<yauzl.ZipFile> {
  try {
    return await yauzl.fromBufferPromise(zipBytes);
  } catch (cause) {
    throw new Error(`not a complete ZIP file (${zipBytes.length} bytes)`, { cause });
  }
}

/** Streams the text of the archive's XML member. yauzl enforces the member's declared size. */
export async function* readArchiveText(
  zipBytes: Buffer,
  { maxXmlBytes, onProgress }: ArchiveOptions,
): AsyncGenerator<string> {
  const archive = await openArchive(zipBytes);
  for await (const entry of archive.eachEntry()) {
    if (!/\.xml$/i.test(entry.fileName) || entry.fileName.startsWith('__MACOSX/')) continue;
    if (entry.uncompressedSize > maxXmlBytes) {
      throw new Error(`XML size ${entry.uncompressedSize} exceeds ${maxXmlBytes} bytes`);
    }

    const chunks: AsyncIterable<Buffer> = await archive.openReadStreamPromise(entry);
    let checksum = 0;
    let byteCount = 0;
    for await (const chunk of chunks) {
      checksum = crc32(chunk, checksum);
      byteCount += chunk.length;
      yield chunk.toString('latin1');
      onProgress?.(byteCount / entry.uncompressedSize);
    }
    if (checksum !== entry.crc32) throw new Error('ZIP checksum does not match its content');
    return;
  }
  throw new Error('ZIP file has no XML member');
}
