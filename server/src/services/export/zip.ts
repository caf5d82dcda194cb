import { Zip, ZipDeflate } from 'fflate';

type Chunks<Chunk> = AsyncIterable<Chunk> | Iterable<Chunk>;

export interface ZipEntry {
  name: string;
  chunks: Chunks<string | Uint8Array>;
}

/** Deflating runs on the event loop, so speed matters more than the last few percent of size. */
const COMPRESSION_LEVEL = 1;

/**
 * Yields an archive as its entries are read, holding one chunk at a time. The central directory
 * comes last, so an archive that an error cut short does not open.
 */
export async function* encodeZip(entries: Chunks<ZipEntry>): AsyncGenerator<Uint8Array> {
  const outputs: (Uint8Array | Error)[] = [];
  const zip = new Zip((error, bytes) => outputs.push(error ?? bytes));

  function* takeOutputs(): Generator<Uint8Array> {
    for (const output of outputs.splice(0)) {
      if (output instanceof Error) throw output;
      yield output;
    }
  }

  for await (const { name, chunks } of entries) {
    const file = new ZipDeflate(name, { level: COMPRESSION_LEVEL });
    zip.add(file);
    for await (const chunk of chunks) {
      file.push(typeof chunk === 'string' ? Buffer.from(chunk) : chunk);
      yield* takeOutputs();
    }
    file.push(new Uint8Array(), true);
  }
  zip.end();
  yield* takeOutputs();
}
