import { hasAccess } from "../../../shared/lib/permissions";
import { mergeContactLinks } from "./contactLinks";
import { storedContactLinks } from "./linkStorage";
import { readCachedLinks } from "./matchCache";

/**
 * Resolves to the `links` of `useAllContactLinks`, from storage alone.
 * Rejects when the permission or the user's choices cannot be read.
 */
export async function readContactLinks({ contacts, storage }) {
  if (!hasAccess(await contacts.getPermission())) {
    return [];
  }
  const [cachedLinks, records] = await Promise.all([
    readCachedLinks(storage),
    storedContactLinks.read(storage),
  ]);
  return mergeContactLinks(cachedLinks ?? [], records);
}
