import { useI18n } from "../../../shared/providers/I18nProvider";
import { useServices } from "../../../shared/providers/ServicesProvider";
import { showToast } from "../../../shared/stores/toastStore";
import {
  useAddBirthdaysMutation,
  useDeleteBirthdayMutation,
  useUpdateBirthdayMutation,
} from "../queries/birthdayMutations";

/** The writes of the form for a stored `birthday`, or for a new one when it is undefined. */
export function useBirthdayActions(birthday) {
  const { haptics } = useServices();
  const { strings } = useI18n();
  const addMutation = useAddBirthdaysMutation();
  const updateMutation = useUpdateBirthdayMutation();
  const deleteMutation = useDeleteBirthdayMutation();
  const mutations = [addMutation, updateMutation, deleteMutation];

  function confirmSave() {
    haptics.playConfirmation();
    showToast(strings.birthdays.form.saved);
  }

  function offerUndo() {
    showToast(strings.birthdays.form.deleted(birthday.name), {
      label: strings.common.undo,
      onPress: () => addMutation.mutate([birthday]),
    });
  }

  return {
    isPending: mutations.some(({ isPending }) => isPending),
    isSuccess: mutations.some(({ isSuccess }) => isSuccess),
    saveBirthday(fields) {
      if (birthday) {
        updateMutation.mutate({ id: birthday.id, changes: fields }, { onSuccess: confirmSave });
      } else {
        addMutation.mutate([fields], { onSuccess: confirmSave });
      }
    },
    deleteBirthday: () => deleteMutation.mutate(birthday.id, { onSuccess: offerUndo }),
  };
}
