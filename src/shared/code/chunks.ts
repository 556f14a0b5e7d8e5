/** FlashList lays out every item when it mounts. Chunks divide that cost by this factor. */
const ROWS_PER_CHUNK = 6;

/** Consecutive rows that form one list item. `endIndex` is exclusive. */
export interface Chunk {
  startIndex: number;
  endIndex: number;
}

/**
 * Groups `rowCount` rows so that the row at `anchorIndex` starts a chunk, because FlashList can
 * scroll only to the start of an item.
 */
export function createChunks(rowCount: number, anchorIndex: number): Chunk[] {
  const chunks: Chunk[] = [];
  let startIndex = 0;
  let endIndex = anchorIndex % ROWS_PER_CHUNK || ROWS_PER_CHUNK;
  while (startIndex < rowCount) {
    chunks.push({ startIndex, endIndex });
    startIndex = endIndex;
    endIndex += ROWS_PER_CHUNK;
  }
  return chunks;
}

/** Returns the index of the chunk that `createChunks` starts at `anchorIndex`. */
export function getAnchorChunkIndex(anchorIndex: number): number {
  return Math.ceil(anchorIndex / ROWS_PER_CHUNK);
}
