import { findNameDay } from "../../calendar/lib/nameDays";
import { isBound } from "./linkRecords";
import { insertByName } from "./nameOrder";

export function createAutomaticLink(contactId, displayName, match) {
  return {
    contactId,
    displayName,
    nameDayId: match?.nameDayId ?? null,
    extraNameDayIds: [],
    matchedName: match?.matchedName ?? null,
    source: "auto",
    ignored: false,
    isFavorite: false,
  };
}

/** A chosen feast that the calendar data no longer has is skipped. */
function applyRecord(automaticLink, record) {
  const chosenId = findNameDay(record.nameDayId)?.id;
  const extraIds = record.extraNameDayIds.filter((id) => findNameDay(id));
  const [nameDayId = null, ...extraNameDayIds] = new Set(
    [chosenId ?? automaticLink.nameDayId, ...extraIds].filter(Boolean),
  );
  return {
    ...automaticLink,
    nameDayId,
    extraNameDayIds,
    source: chosenId || extraIds.length > 0 ? "manual" : "auto",
    ignored: record.ignored,
    isFavorite: record.isFavorite,
  };
}

/** Merges the user's `records` over the sorted `automaticLinks`, and keeps the order by name. */
export function mergeContactLinks(automaticLinks, records) {
  const unmergedRecords = new Map(
    records.filter(isBound).map((record) => [record.contactId, record]),
  );
  const links = automaticLinks.map((link) => {
    const record = unmergedRecords.get(link.contactId);
    unmergedRecords.delete(link.contactId);
    return record ? applyRecord(link, record) : link;
  });
  // The match cache leaves out contacts such as «Μαμά», so their records supply the name.
  for (const record of unmergedRecords.values()) {
    insertByName(
      links,
      applyRecord(createAutomaticLink(record.contactId, record.displayName), record),
    );
  }
  return links;
}

/** Returns whether the contact is announced on a feast. */
export function isActiveLink({ nameDayId, ignored }) {
  return nameDayId !== null && !ignored;
}

/** Returns the ids of the feasts of a link, the main one first. */
export function listNameDayIds({ nameDayId, extraNameDayIds }) {
  return nameDayId === null ? [] : [nameDayId, ...extraNameDayIds];
}
