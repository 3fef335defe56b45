import { isRareName } from "../../../calendar/lib/nameIndex";
import usualMeanings from "../../data/usualMeanings.json";

// A lead of this size decides «Ντίνα» for Κωνσταντίνα over Βαλεντίνα, and leaves «Σάκης» open.
const DOMINANT_POPULARITY_LEAD = 30;

/** A nickname that is far down in a group's variants is seldom used for that group. */
function getLikelihood(entry) {
  return entry.nameDay.popularity - entry.variantIndex;
}

function isRival(bestEntry, entry) {
  return (
    entry.nameDay.feastId !== bestEntry.nameDay.feastId &&
    isRareName(entry) === isRareName(bestEntry) &&
    bestEntry.nameDay.popularity - entry.nameDay.popularity < DOMINANT_POPULARITY_LEAD
  );
}

/** Returns the meanings of one word, best first, and whether the best one dominates. */
function rankMeanings(entries) {
  if (entries.length === 1) {
    return { bestEntry: entries[0], isDominant: true, candidateIds: [entries[0].nameDay.id] };
  }
  const rankedEntries = [...entries].sort(
    (first, second) => getLikelihood(second) - getLikelihood(first),
  );
  const usualEntry = entries.find((entry) =>
    entry.nameDay.names.includes(usualMeanings[entry.name]),
  );
  const bestEntry = usualEntry ?? rankedEntries[0];
  return {
    bestEntry,
    isDominant: bestEntry === usualEntry || !entries.some((entry) => isRival(bestEntry, entry)),
    candidateIds: [...new Set([bestEntry, ...rankedEntries].map((entry) => entry.nameDay.id))],
  };
}

export function createMatchResult({ word, entries }) {
  const { bestEntry, isDominant, candidateIds } = rankMeanings(entries);
  return {
    nameDayId: isDominant ? bestEntry.nameDay.id : null,
    matchedName: bestEntry.name,
    typedName: word.typed,
    candidateIds,
  };
}
