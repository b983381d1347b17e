import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

function isClientDisconnect(error: unknown): boolean {
  const code = error instanceof Error && 'code' in error ? error.code : undefined;
  return code === 'ERR_STREAM_PREMATURE_CLOSE' || code === 'ERR_STREAM_UNABLE_TO_PIPE';
}

/** Reads `body` only as fast as the client receives it, and stops if the client disconnects. */
export async function streamBody(
  res: Writable,
  body: AsyncIterable<Buffer | string>,
): Promise<void> {
  try {
    await pipeline(body, res);
  } catch (error) {
    if (!isClientDisconnect(error)) {
      throw error;
    }
  }
}
