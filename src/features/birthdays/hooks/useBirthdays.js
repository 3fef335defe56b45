import { useMemo } from "react";

import { useContactResolver } from "../../contacts/hooks/useContactResolver";
import { useStoredBirthdaysQuery } from "../queries/birthdayQueries";

/** Each of the `birthdays` has the `contactId` of its current device contact, or null. */
export function useBirthdays() {
  const { data: storedBirthdays, isPending, isError } = useStoredBirthdaysQuery();
  const resolveContact = useContactResolver();
  const birthdays = useMemo(
    () =>
      (storedBirthdays ?? []).map((birthday) => {
        const contactId = resolveContact(birthday)?.id ?? null;
        return contactId === birthday.contactId ? birthday : { ...birthday, contactId };
      }),
    [storedBirthdays, resolveContact],
  );
  return { birthdays, isLoading: isPending, isError };
}
