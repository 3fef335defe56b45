import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { useServices } from "../../../shared/providers/ServicesProvider";
import { useAddressBook } from "../../contacts/hooks/useAddressBook";
import { bindBirthday } from "../lib/bindBirthday";
import { updateBirthdays } from "../lib/birthdayStorage";
import { BIRTHDAYS_QUERY_KEY, useStoredBirthdaysQuery } from "../queries/birthdayQueries";

/** Stores each change of a linked contact, so that the link also survives the next change. */
export function useBirthdayBindingSync() {
  const { storage } = useServices();
  const queryClient = useQueryClient();
  const contacts = useAddressBook().addressBook?.contacts;
  const { data: storedBirthdays } = useStoredBirthdaysQuery();
  const { mutate: storeBindings } = useMutation({
    mutationFn: (currentContacts) =>
      updateBirthdays(storage, (birthdays) =>
        birthdays.map((birthday) => bindBirthday(birthday, currentContacts)),
      ),
    onSuccess: ({ birthdays }) => queryClient.setQueryData(BIRTHDAYS_QUERY_KEY, birthdays),
  });

  useEffect(() => {
    const isStale = (birthday) => bindBirthday(birthday, contacts) !== birthday;
    if (contacts && storedBirthdays?.some(isStale)) {
      storeBindings(contacts);
    }
  }, [contacts, storedBirthdays, storeBindings]);
}
