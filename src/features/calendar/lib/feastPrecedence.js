import { padTwoDigits } from "../../../shared/lib/dates";

const GREAT_MOVABLE_RULE_KEYS = new Set([
  "george",
  "easter-48", // Clean Monday
  ...[-7, -6, -5, -4, -3, -2, -1].map((offset) => `easter${offset}`), // Holy Week
  "easter+0",
  "easter+39", // Ascension
  "easter+49", // Pentecost
  "easter+50", // Holy Spirit
]);

/** The widely kept fixed feasts that can share their date with a lesser movable feast. */
const GREAT_FIXED_RULE_KEYS = new Set([
  "01-30", // Three Hierarchs
  "02-02", // Presentation of the Lord
  "02-10", // Charalampos
  "02-14", // Valentine
  "03-25", // Annunciation
  "05-05", // Irene
  "05-21", // Constantine and Helen
  "06-29", // Peter and Paul
  "06-30", // Twelve Apostles
  "12-12", // Spyridon
  "12-15", // Eleftherios
  "12-17", // Dionysios
  "12-22", // Anastasia
  "12-26", // Synaxis of the Theotokos
  "12-27", // Stephen
]);

function getRuleKey({ rule, month, day, offset, specialKey }) {
  if (rule === "fixed") {
    return `${padTwoDigits(month)}-${padTwoDigits(day)}`;
  }
  if (rule === "easterOffset") {
    return offset < 0 ? `easter${offset}` : `easter+${offset}`;
  }
  return specialKey;
}

function getPrecedence(feast) {
  const ruleKey = getRuleKey(feast);
  if (GREAT_MOVABLE_RULE_KEYS.has(ruleKey)) {
    return 3;
  }
  if (GREAT_FIXED_RULE_KEYS.has(ruleKey)) {
    return 2;
  }
  return feast.rule === "fixed" ? 0 : 1;
}

/**
 * Orders the feasts of one date, most important first. Feasts that have the same rule compare
 * equal, so they keep their order in the data file.
 */
export function compareFeasts(first, second) {
  return getPrecedence(second) - getPrecedence(first);
}
