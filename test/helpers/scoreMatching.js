import {
  findNameDay,
  getNameDayDate,
  listNameDaysOnDate,
} from "../../src/features/calendar/lib/nameDays";
import { matchContact } from "../../src/features/contacts/lib/matchContact";

const YEAR = 2027;
const OFFERED_CANDIDATE_COUNT = 4;

function isOnDateOfAny(nameDayId, expectedNames) {
  return listNameDaysOnDate(getNameDayDate(findNameDay(nameDayId), YEAR)).some((nameDay) =>
    expectedNames.some((name) => nameDay.names.includes(name)),
  );
}

function getOutcome(givenName, expectedNames) {
  const { nameDayId, candidateIds } = matchContact({ givenName });
  if (expectedNames.length === 0) {
    return nameDayId === null ? "trueNegative" : "falsePositive";
  }
  if (nameDayId !== null) {
    return isOnDateOfAny(nameDayId, expectedNames) ? "hit" : "wrong";
  }
  const offeredIds = expectedNames.length > 1 ? candidateIds.slice(0, OFFERED_CANDIDATE_COUNT) : [];
  return offeredIds.some((id) => isOnDateOfAny(id, expectedNames)) ? "hit" : "miss";
}

/** Scores a fixture of `{ kind: { contactName: expectedNames } }`, as docs/matching.md defines. */
export function scoreMatching(casesByKind) {
  const results = Object.values(casesByKind)
    .flatMap(Object.entries)
    .map(([contactName, expectedNames]) => ({
      contactName,
      outcome: getOutcome(contactName, expectedNames),
    }));
  const listResults = (...outcomes) => results.filter(({ outcome }) => outcomes.includes(outcome));
  const nameCount = listResults("hit", "wrong", "miss").length;
  const nonNameCount = results.length - nameCount;

  return {
    nameCount,
    nonNameCount,
    hitRate: listResults("hit").length / nameCount,
    wrongRate: listResults("wrong").length / nameCount,
    falsePositiveRate: listResults("falsePositive").length / nonNameCount,
    errors: listResults("miss", "wrong", "falsePositive"),
  };
}
