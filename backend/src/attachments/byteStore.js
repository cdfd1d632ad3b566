// The only module that knows where a file's bytes are kept: in the subcollection `chunks` of its record.

/** A document is limited to 1 MiB. */
const CHUNK_SIZE_BYTES = 900_000;

/** Each request in flight holds its own copies of a chunk. */
const MAX_CONCURRENT_REQUESTS = 3;

/** Calls `processChunk(chunkRef, byteOffset)` for each chunk, and stops starting new calls after a failure. */
async function forEachChunk(recordRef, sizeBytes, processChunk) {
  const chunkCount = Math.ceil(sizeBytes / CHUNK_SIZE_BYTES);
  let nextIndex = 0;
  async function processRemainingChunks() {
    try {
      while (nextIndex < chunkCount) {
        const index = nextIndex++;
        await processChunk(recordRef.collection('chunks').doc(String(index)), index * CHUNK_SIZE_BYTES);
      }
    } finally {
      nextIndex = chunkCount;
    }
  }
  await Promise.all(Array.from({ length: MAX_CONCURRENT_REQUESTS }, processRemainingChunks));
}

export function writeBytes(recordRef, bytes) {
  return forEachChunk(recordRef, bytes.length, (chunkRef, byteOffset) =>
    chunkRef.set({ bytes: bytes.subarray(byteOffset, byteOffset + CHUNK_SIZE_BYTES) }),
  );
}

/** Resolves to null if a chunk is missing, as it is during a concurrent deletion. */
export async function readBytes(recordRef, sizeBytes) {
  const bytes = Buffer.alloc(sizeBytes);
  let copiedByteCount = 0;
  await forEachChunk(recordRef, sizeBytes, async (chunkRef, byteOffset) => {
    const chunk = (await chunkRef.get()).get('bytes');
    copiedByteCount += chunk?.copy(bytes, byteOffset) ?? 0;
  });
  return copiedByteCount === sizeBytes ? bytes : null;
}

export function deleteBytes(recordRef, sizeBytes) {
  return forEachChunk(recordRef, sizeBytes, (chunkRef) => chunkRef.delete());
}
