import { getStrings } from "../../../shared/i18n/strings";
import { truncateName } from "../../contacts/lib/truncateName";

const MIN_NAME_COUNT = 3;
const MAX_NAME_COUNT = 5;

/** A long list is cut short, but has extra room for favourites and birthdays. */
function countNamedCelebrants(celebrants) {
  if (celebrants.length <= MAX_NAME_COUNT) {
    return celebrants.length;
  }
  const priorityCount = celebrants
    .slice(0, MAX_NAME_COUNT)
    .filter(({ isFavorite, isBirthday }) => isFavorite || isBirthday).length;
  return Math.max(MIN_NAME_COUNT, priorityCount);
}

function formatOccasion({ nameDay, isBirthday, age }, strings) {
  const { occasions } = strings.reminders.notification;
  if (!isBirthday) {
    return occasions.nameDay;
  }
  const occasion = nameDay ? occasions.both : occasions.birthday;
  return age > 0 ? `${occasion}, ${strings.greetings.occasions.turns(age)}` : occasion;
}

function hasNameDayOnly(celebrant) {
  return celebrant?.isBirthday === false;
}

/** Returns text such as "Eleni (birthday, turns 37), Antonis, Tonia (name day) and 37 more". */
export function formatCelebrants(celebrants, language) {
  const strings = getStrings(language);
  const namedCelebrants = celebrants.slice(0, countNamedCelebrants(celebrants));
  const text = namedCelebrants
    .map((celebrant, index) => {
      const name = truncateName(celebrant.displayName);
      const sharesOccasion =
        hasNameDayOnly(celebrant) && hasNameDayOnly(namedCelebrants[index + 1]);
      return sharesOccasion ? name : `${name} (${formatOccasion(celebrant, strings)})`;
    })
    .join(", ");
  const unnamedCount = celebrants.length - namedCelebrants.length;
  return unnamedCount > 0
    ? `${text} ${strings.reminders.notification.andMore(unnamedCount)}`
    : text;
}
