import greekDates from "./el/dates";
import englishDates from "./en/dates";
import { memoizeByWord } from "../lib/text/memoizeByWord";
import { normalizeText } from "../lib/text/normalizeText";

const MIN_ABBREVIATION_LENGTH = 3;
const COLLOQUIAL_MONTHS = [
  "Γενάρης",
  "Φλεβάρης",
  "Μάρτης",
  "Απρίλης",
  "Μάης",
  "Ιούνης",
  "Ιούλης",
  "Αύγουστος",
  "Σεπτέμβρης",
  "Οκτώβρης",
  "Νοέμβρης",
  "Δεκέμβρης",
];

const MONTHS = COLLOQUIAL_MONTHS.map((colloquialName, index) => ({
  month: index + 1,
  names: [
    colloquialName,
    greekDates.months[index],
    greekDates.genitiveMonths[index],
    englishDates.months[index],
  ].map(normalizeText),
}));

/** Returns 1–12 if `text` names or abbreviates exactly one month, otherwise null. */
export const findMonthByName = memoizeByWord((text) => {
  const prefix = normalizeText(text).replace(/\.$/, "");
  const matches = MONTHS.filter(({ names }) => names.some((name) => name.startsWith(prefix)));
  return prefix.length >= MIN_ABBREVIATION_LENGTH && matches.length === 1 ? matches[0].month : null;
});
