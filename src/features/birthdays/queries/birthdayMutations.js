// uuid needs this polyfill of crypto.getRandomValues first.
import "react-native-get-random-values";

import { useMutation, useQueryClient } from "@tanstack/react-query";
import { v4 as createId } from "uuid";

import { useI18n } from "../../../shared/providers/I18nProvider";
import { useServices } from "../../../shared/providers/ServicesProvider";
import { showToast } from "../../../shared/stores/toastStore";
import {
  addBirthdays,
  BirthdayLimitError,
  deleteBirthday,
  MAX_BIRTHDAY_COUNT,
  updateBirthday,
} from "../lib/birthdayStorage";
import { BIRTHDAYS_QUERY_KEY } from "./birthdayQueries";

function useBirthdayMutation(write) {
  const { clock, storage } = useServices();
  const { strings } = useI18n();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => write(storage, variables, { now: clock.getNow(), createId }),
    onSuccess: ({ birthdays }) => queryClient.setQueryData(BIRTHDAYS_QUERY_KEY, birthdays),
    onError: (error) =>
      showToast(
        error instanceof BirthdayLimitError
          ? strings.birthdays.limitReached(MAX_BIRTHDAY_COUNT)
          : strings.common.saveFailed,
      ),
  });
}

/** The mutation takes the `candidates` of `addBirthdays`, and resolves to its result. */
export function useAddBirthdaysMutation() {
  return useBirthdayMutation(addBirthdays);
}

/** The mutation takes `{ id, changes }`. */
export function useUpdateBirthdayMutation() {
  return useBirthdayMutation(updateBirthday);
}

/** The mutation takes the id. */
export function useDeleteBirthdayMutation() {
  return useBirthdayMutation(deleteBirthday);
}
