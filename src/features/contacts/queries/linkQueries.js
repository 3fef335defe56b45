import { useQuery, useQueryClient } from "@tanstack/react-query";

import { useStorageMutation } from "../../../shared/hooks/useStorageMutation";
import { useServices } from "../../../shared/providers/ServicesProvider";
import { storedContactLinks, updateContactLinks } from "../lib/linkStorage";
import { contactKeys } from "./contactKeys";

export function useLinkRecordsQuery() {
  const { storage } = useServices();
  return useQuery({
    queryKey: contactKeys.linkRecords,
    queryFn: () => storedContactLinks.read(storage),
  });
}

/**
 * The mutation takes `{ contacts, changes }`. `changes` has any of `nameDayId` (null for the
 * automatic feast), `extraNameDayIds`, `ignored` and `isFavorite`. While the phone's contacts
 * cannot be read, `{ id, displayName }` is enough for a contact.
 */
export function useUpdateContactLinksMutation() {
  const { clock } = useServices();
  const queryClient = useQueryClient();
  return useStorageMutation(contactKeys.linkRecords, (storage, { contacts, changes }) =>
    updateContactLinks(storage, {
      contacts,
      changes,
      updatedAt: clock.getNow().toISOString(),
      allContacts: queryClient.getQueryData(contactKeys.addressBook)?.contacts,
    }),
  );
}
