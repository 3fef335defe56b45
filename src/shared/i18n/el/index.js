import agenda from "./agenda";
import astronomy from "./astronomy";
import birthdays from "./birthdays";
import calendar from "./calendar";
import common from "./common";
import contacts from "./contacts";
import dates from "./dates";
import greetings from "./greetings";
import search from "./search";
import settings from "./settings";
import today from "./today";

export default {
  agenda,
  astronomy,
  birthdays,
  calendar,
  common,
  contacts,
  dates,
  greetings,
  search,
  settings,
  today,
};
