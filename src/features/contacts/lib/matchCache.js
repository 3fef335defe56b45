/** The automatic matches of the last read, for the first render of Today and for the widget. */
import { defineStoredValue } from "../../../shared/lib/storedValue";
import { findNameDay } from "../../calendar/lib/nameDays";
import { createAutomaticLink } from "./contactLinks";
import { truncateName } from "./truncateName";

function isValidCache(cache) {
  return (
    [cache?.matches, cache?.contacts].every(
      (rows) => Array.isArray(rows) && rows.every(Array.isArray),
    ) &&
    cache.matches.every((row) => row[0] === null || typeof row[0] === "string") &&
    cache.contacts.every((row) => typeof row[0] === "string" && typeof row[1] === "string")
  );
}

/**
 * `matches` has each `[nameDayId, matchedName]` once, and `contacts` has
 * `[contactId, displayName, matchIndex]`, so that 10,000 contacts fit in one 2 MB value.
 */
const storedMatches = defineStoredValue({
  key: "automaticMatches",
  formatVersion: 1,
  defaultValue: null,
  isValid: isValidCache,
});

/** A cache that cannot be read counts as absent, and the next write rebuilds it. */
function readCache(storage) {
  return storedMatches.read(storage).catch(() => null);
}

function encodeCache(automaticLinks) {
  const cache = { matches: [], contacts: [] };
  const matchIndexByKey = new Map();
  for (const { contactId, displayName, nameDayId, matchedName } of automaticLinks) {
    if (matchedName !== null) {
      const key = `${nameDayId} ${matchedName}`;
      if (!matchIndexByKey.has(key)) {
        matchIndexByKey.set(key, cache.matches.length);
        cache.matches.push([nameDayId, matchedName]);
      }
      cache.contacts.push([contactId, truncateName(displayName), matchIndexByKey.get(key)]);
    }
  }
  return cache;
}

/** Resolves to the cached automatic links, or to null without a cache. */
export async function readCachedLinks(storage) {
  const cache = await readCache(storage);
  if (cache === null) {
    return null;
  }
  const matches = cache.matches.map(([id, matchedName]) => ({
    nameDayId: findNameDay(id)?.id,
    matchedName,
  }));
  return cache.contacts.map(([contactId, displayName, matchIndex]) =>
    createAutomaticLink(contactId, displayName, matches[matchIndex]),
  );
}

/** Writes only when `automaticLinks` differ from the cached ones. */
export async function writeCachedLinks(storage, automaticLinks) {
  const cache = encodeCache(automaticLinks);
  if (JSON.stringify(cache) !== JSON.stringify(await readCache(storage))) {
    await storedMatches.overwrite(storage, cache);
  }
}
