import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { useI18n } from "../../../shared/providers/I18nProvider";
import { useServices } from "../../../shared/providers/ServicesProvider";
import { contactKeys } from "./contactKeys";

export function useContactsPermissionQuery() {
  const { contacts } = useServices();
  return useQuery({ queryKey: contactKeys.permission, queryFn: () => contacts.getPermission() });
}

export function useRequestContactsPermissionMutation() {
  const { contacts } = useServices();
  const { strings } = useI18n();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => contacts.requestPermission(),
    onSuccess: (status) => queryClient.setQueryData(contactKeys.permission, status),
    meta: { errorMessage: strings.contacts.readFailed },
  });
}

/** Lets the user extend limited access (iOS) to more contacts. */
export function usePresentAccessPickerMutation() {
  const { contacts } = useServices();
  const { strings } = useI18n();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => contacts.presentAccessPicker(),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: contactKeys.all }),
    meta: { errorMessage: strings.common.systemSettingsFailed },
  });
}
