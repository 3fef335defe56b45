import usualMeanings from "../../data/usualMeanings.json";

// A lead of this size decides «Ντίνα» for Κωνσταντίνα over Βαλεντίνα, and leaves «Χάρης» open.
const DOMINANT_POPULARITY_LEAD = 30;

function isRival(bestNameDay, nameDay) {
  return (
    nameDay.feastId !== bestNameDay.feastId &&
    bestNameDay.popularity - nameDay.popularity < DOMINANT_POPULARITY_LEAD
  );
}

function findDominantEntry(entries) {
  const usualEntry = entries.find((entry) =>
    entry.nameDay.names.includes(usualMeanings[entry.name]),
  );
  const hasRival = entries.some((entry) => isRival(entries[0].nameDay, entry.nameDay));
  return usualEntry ?? (hasRival ? undefined : entries[0]);
}

/** Chooses among the meanings of one word. `entries` has the most popular group first. */
export function createMatchResult({ word, entries }) {
  const dominantEntry = entries.length === 1 ? entries[0] : findDominantEntry(entries);
  const bestEntry = dominantEntry ?? entries[0];
  const candidateIds = [bestEntry.nameDay.id];
  for (const { nameDay } of entries) {
    if (!candidateIds.includes(nameDay.id)) {
      candidateIds.push(nameDay.id);
    }
  }
  return {
    nameDayId: dominantEntry?.nameDay.id ?? null,
    matchedName: bestEntry.name,
    typedName: word.typed,
    candidateIds,
  };
}
