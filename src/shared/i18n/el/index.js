import agenda from "./agenda";
import common from "./common";
import contacts from "./contacts";
import dates from "./dates";
import greetings from "./greetings";
import settings from "./settings";
import today from "./today";

export default { agenda, common, contacts, dates, greetings, settings, today };
