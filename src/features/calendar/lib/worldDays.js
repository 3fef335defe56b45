import WORLD_DAYS from "../data/worldDays.json";
import { compareByDate } from "./compareByDate";
import { createDateLookup } from "./dateLookup";
import { getRuleDate } from "./dateRules";

/** Returns the world days of `year`, sorted by `date`. */
export function listWorldDays(year) {
  const worldDays = WORLD_DAYS.map((record) => ({ ...record, date: getRuleDate(record, year) }));
  return worldDays.sort(compareByDate);
}

export const listWorldDaysOnDate = createDateLookup(listWorldDays);
