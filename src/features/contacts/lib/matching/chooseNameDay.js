import usualMeanings from "../../data/usualMeanings.json";

// A lead of this size separates Κωνσταντίνα from Βαλεντίνα for «Ντίνα», and leaves «Χάρης» open.
const DOMINANT_POPULARITY_LEAD = 30;

function isRival(bestNameDay, nameDay) {
  return (
    nameDay.feastId !== bestNameDay.feastId &&
    bestNameDay.popularity - nameDay.popularity < DOMINANT_POPULARITY_LEAD
  );
}

/** Chooses among the meanings of one word. `entries` has the most popular group first. */
export function chooseNameDay(entries) {
  const [{ name, nameDay }] = entries;
  if (entries.length === 1) {
    return { nameDayId: nameDay.id, matchedName: name, candidateIds: [nameDay.id] };
  }
  const isDominant =
    nameDay.names.includes(usualMeanings[name]) ||
    !entries.some((entry) => isRival(nameDay, entry.nameDay));
  return {
    nameDayId: isDominant ? nameDay.id : null,
    matchedName: name,
    candidateIds: [...new Set(entries.map((entry) => entry.nameDay.id))],
  };
}
