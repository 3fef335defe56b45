const CHUNK_SIZE = 250;

/** Lets pending touches and renders run. */
export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Resolves to `items.map(transform)`, and yields to the event loop between chunks. */
export async function mapInChunks(items, transform) {
  const results = [];
  for (const item of items) {
    results.push(transform(item, results.length));
    if (results.length % CHUNK_SIZE === 0) {
      await yieldToEventLoop();
    }
  }
  return results;
}
