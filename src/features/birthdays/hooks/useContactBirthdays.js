import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { useLocalDay } from "../../../shared/providers/LocalDayProvider";
import { useServices } from "../../../shared/providers/ServicesProvider";
import { useAddressBook } from "../../contacts/hooks/useAddressBook";
import { useAllContactLinks } from "../../contacts/hooks/useAllContactLinks";
import { findContact } from "../../contacts/lib/resolveContact";
import { contactKeys } from "../../contacts/queries/contactKeys";
import { compareContactBirthdays } from "../lib/contactBirthdays";
import { useStoredBirthdaysQuery } from "../queries/birthdayQueries";

/** `comparison` is the result of `compareContactBirthdays`, once the contacts and dates are read. */
export function useContactBirthdays() {
  const services = useServices();
  const { currentDate } = useLocalDay();
  const contacts = useAddressBook().addressBook?.contacts;
  const { links } = useAllContactLinks();
  const { data: storedBirthdays } = useStoredBirthdaysQuery();
  const {
    data: allContactBirthdays,
    isError,
    isLoading,
  } = useQuery({
    // Under this prefix, a change to the contacts also invalidates their dates.
    queryKey: [...contactKeys.addressBook, "birthdays"],
    queryFn: () => services.contacts.listBirthdays(),
    enabled: contacts !== undefined,
    gcTime: 0,
  });
  const comparison = useMemo(() => {
    if (!contacts || !allContactBirthdays) {
      return undefined;
    }
    const ignoredIds = new Set(links.filter((link) => link.ignored).map((link) => link.contactId));
    const contactBirthdays = allContactBirthdays.filter(
      ({ contactId }) => !ignoredIds.has(findContact(contactId, contacts)?.id),
    );
    return compareContactBirthdays({ contacts, contactBirthdays, storedBirthdays, currentDate });
  }, [contacts, allContactBirthdays, links, storedBirthdays, currentDate]);
  return { comparison, isLoading, isError: isError && contacts !== undefined };
}
