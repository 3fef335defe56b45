import { memoizeLast } from "../../../shared/lib/memoizeLast";

const indexByContactId = memoizeLast(
  (links) => new Map(links.map((link) => [link.contactId, link])),
);

/**
 * Gives each linked birthday the favourite and ignore choices of its contact. A contact's feast
 * replaces the birthday's own. `links` must include the ignored and unmatched contacts.
 */
export function applyContactChoices(birthdays, links) {
  return birthdays.map((birthday) => {
    const link = birthday.contactId && indexByContactId(links).get(birthday.contactId);
    if (!link) {
      return birthday;
    }
    const nameDayId = link.nameDayId === null ? birthday.nameDayId : null;
    return { ...birthday, nameDayId, isFavorite: link.isFavorite, ignored: link.ignored };
  });
}
