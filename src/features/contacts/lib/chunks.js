const CHUNK_SIZE = 250;

export function splitIntoChunks(items) {
  return Array.from({ length: Math.ceil(items.length / CHUNK_SIZE) }, (_, chunkIndex) =>
    items.slice(chunkIndex * CHUNK_SIZE, (chunkIndex + 1) * CHUNK_SIZE),
  );
}

/** Lets pending touches and renders run. */
export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Resolves to `items.map(transform)`, and yields to the event loop between chunks. */
export async function mapInChunks(items, transform) {
  const results = [];
  for (const chunk of splitIntoChunks(items)) {
    if (results.length > 0) {
      await yieldToEventLoop();
    }
    results.push(...chunk.map((item) => transform(item)));
  }
  return results;
}
