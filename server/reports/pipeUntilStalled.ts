import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

const STALLED_MILLISECONDS = 60_000;

/** A phone that loses its signal never hangs up, so a reader who stops reading is cut off. */
export async function pipeUntilStalled(
  chunks: AsyncIterable<string | Buffer>,
  reader: Writable,
): Promise<void> {
  const stall = setTimeout(() => reader.destroy(), STALLED_MILLISECONDS);

  async function* timedChunks(): AsyncGenerator<string | Buffer> {
    for await (const chunk of chunks) {
      stall.refresh();
      yield chunk;
    }
  }

  await pipeline(timedChunks, reader).finally(() => clearTimeout(stall));
}
