import { isActiveLink } from "./contactLinks";

export const FILTER_NAMES = ["all", "undecided", "unmatched", "ignored", "manual"];

/** Returns the links that each of `FILTER_NAMES` lists. */
export function groupLinksByFilter(links, candidateIdsByContactId) {
  const linksWithoutFeast = links.filter((link) => link.nameDayId === null && !link.ignored);
  const hasCandidates = (link) => candidateIdsByContactId.has(link.contactId);
  return {
    all: links,
    undecided: linksWithoutFeast.filter(hasCandidates),
    unmatched: linksWithoutFeast.filter((link) => !hasCandidates(link)),
    ignored: links.filter((link) => link.ignored),
    manual: links.filter((link) => link.source === "manual" && isActiveLink(link)),
  };
}
