import agenda from "./agenda";
import astronomy from "./astronomy";
import backup from "./backup";
import birthdays from "./birthdays";
import calendar from "./calendar";
import common from "./common";
import contacts from "./contacts";
import dates from "./dates";
import greetings from "./greetings";
import reminders from "./reminders";
import search from "./search";
import settings from "./settings";
import today from "./today";
import widget from "./widget";

export default {
  agenda,
  astronomy,
  backup,
  birthdays,
  calendar,
  common,
  contacts,
  dates,
  greetings,
  reminders,
  search,
  settings,
  today,
  widget,
};
