import { useMutation } from "@tanstack/react-query";

import { useI18n } from "../../../shared/providers/I18nProvider";
import { useServices } from "../../../shared/providers/ServicesProvider";
import { showToast } from "../../../shared/stores/toastStore";
import { createCallUrl, createSmsUrl } from "../lib/phoneNumbers";
import { useSetGreetedMutation } from "../queries/greetingQueries";
import { useGreetingStatus } from "./useGreetingStatus";

/**
 * Returns the three ways to greet `celebrant`. Each opens another app, sets the greeted mark of an
 * occasion that is due, and then calls `onDone`.
 */
export function useGreetActions({ celebrant, greeting, dialNumber, onDone }) {
  const { haptics, linking, sharing } = useServices();
  const { common, greetings } = useI18n().strings;
  const { isDue, isGreeted } = useGreetingStatus(celebrant);
  const { mutate: setGreeted } = useSetGreetedMutation(celebrant);

  function showUndoToast() {
    const undoAction = { label: common.undo, onPress: () => setGreeted(false) };
    showToast(greetings.markedGreeted(celebrant.displayName), undoAction);
  }

  function finishGreeting() {
    haptics.playConfirmation();
    if (isDue && !isGreeted) {
      setGreeted(true, { onSuccess: showUndoToast, onSettled: () => onDone() });
    } else {
      onDone();
    }
  }

  const { mutate: startCall } = useMutation({
    mutationFn: () => linking.openUrl(createCallUrl(dialNumber)),
    onSuccess: finishGreeting,
    meta: { errorMessage: greetings.callFailed(dialNumber) },
  });
  const { mutate: openSms } = useMutation({
    mutationFn: () => linking.openUrl(createSmsUrl(dialNumber, greeting, linking.platform)),
    onSuccess: finishGreeting,
    meta: { errorMessage: greetings.smsFailed },
  });
  const { mutate: shareGreeting } = useMutation({
    mutationFn: () => sharing.shareText(greeting),
    onSuccess({ isCancelled }) {
      if (!isCancelled) {
        finishGreeting();
      }
    },
    meta: { errorMessage: greetings.shareFailed },
  });
  return { startCall, openSms, shareGreeting };
}
