import { memoizeLast } from "../../../shared/lib/memoizeLast";
import { useAddressBook } from "../../contacts/hooks/useAddressBook";
import { useAllContactLinks } from "../../contacts/hooks/useAllContactLinks";
import { resolveContact } from "../../contacts/lib/resolveContact";
import { applyContactChoices } from "../lib/applyContactChoices";
import { useStoredBirthdaysQuery } from "../queries/birthdayQueries";

const resolveBirthdays = memoizeLast((storedBirthdays = [], contacts, links) => {
  const birthdays = storedBirthdays.map((birthday) => {
    const contactId = (contacts && resolveContact(birthday, contacts)?.id) ?? null;
    return contactId === birthday.contactId ? birthday : { ...birthday, contactId };
  });
  return applyContactChoices(birthdays, links);
});

/** Each of the `birthdays` has the `contactId` of its current device contact, or null. */
export function useBirthdays() {
  const { data: storedBirthdays, isPending, isError } = useStoredBirthdaysQuery();
  const { addressBook } = useAddressBook();
  const { links } = useAllContactLinks();
  const birthdays = resolveBirthdays(storedBirthdays, addressBook?.contacts, links);
  return { birthdays, isLoading: isPending, isError };
}
