import { createTextFilter } from "../../../shared/lib/text/textFilter";
import { splitIntoChunks, yieldToEventLoop } from "./chunks";
import { memoizeLast } from "./memoizeLast";

const listChunkFilters = memoizeLast((contacts) =>
  splitIntoChunks(contacts).map((chunk) =>
    createTextFilter(chunk, (contact) => contact.displayName),
  ),
);

/** Builds the search index one chunk at a time, so that the first keystroke does not have to. */
export async function prepareContactSearch(contacts) {
  for (const filterChunk of listChunkFilters(contacts)) {
    await yieldToEventLoop();
    // A text filter indexes its items on its first query.
    filterChunk("a");
  }
}

export function searchContacts(contacts, query) {
  return listChunkFilters(contacts).flatMap((filterChunk) => filterChunk(query));
}
