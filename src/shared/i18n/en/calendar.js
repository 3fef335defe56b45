import { pluralize } from "../pluralize";

export default {
  chooseYear: "Choose a year",
  previousYear: "Previous year",
  nextYear: "Next year",
  nextDate: "From today",
  nextDateOption: "The next date from today",
  country: "Greece",
  easter: "Easter",
  publicHolidays: "Public holidays",
  worldDays: "World days",
  past: "passed",
  showPast: (count) => `Earlier this year · ${count}`,
  longWeekend: (dayCount) => `${dayCount}-day weekend`,
  labourDayNote:
    "When 1 May falls on a Sunday, or from Holy Monday to Easter Monday, the government usually moves the holiday.",
  onEaster: "Movable feast: on Easter Sunday.",
  beforeEaster: (dayCount) => `Movable feast: ${pluralize(dayCount, "day", "days")} before Easter.`,
  afterEaster: (dayCount) => `Movable feast: ${pluralize(dayCount, "day", "days")} after Easter.`,
  specialRules: {
    george: "On 23 April, or on Easter Monday when Easter falls on 23 April or later.",
    mark: "On 25 April, or on Easter Tuesday when Easter falls on 23 April or later.",
    chloe: "Movable feast: the Sunday from 13 to 19 February.",
    forefathers: "Movable feast: the Sunday from 11 to 17 December.",
    sunday_before_christmas: "Movable feast: the Sunday before Christmas.",
    sunday_after_christmas:
      "On the Sunday after Christmas, or on 26 December when Christmas is a Sunday.",
  },
};
