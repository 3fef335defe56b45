import { View } from "react-native";

import Button from "../../../shared/components/Button";
import PreferenceGroup from "../../../shared/components/preferences/PreferenceGroup";
import PreferenceRow from "../../../shared/components/preferences/PreferenceRow";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { showDialog } from "../../../shared/stores/dialogStore";
import { useImportMutation, useResetUnreadableDataMutation } from "../queries/importMutations";
import OutcomeHeader from "./OutcomeHeader";
import ShareUnreadableDataButton from "./ShareUnreadableDataButton";

const CAUSE_ICONS = {
  damaged: "alert-circle-outline",
  newerVersion: "arrow-up-circle-outline",
  unavailable: "hourglass-outline",
};

/** @prop {object[]} failures Those of `useUserDataStatus`. */
export default function RecoveryOptions({ failures, onRetry }) {
  const { backup, common } = useI18n().strings;
  const { dataNames, recovery } = backup;
  const restoration = useImportMutation({ isRecovery: true });
  const reset = useResetUnreadableDataMutation();
  const isBusy = restoration.isPending || reset.isPending;
  // Text that the storage does not return can be neither shared nor preserved.
  const canPreserve = failures.every(({ cause }) => cause !== "unavailable");
  const isInBackups = failures.some(({ name }) => name !== "greetingRecords");

  function confirmReset() {
    const names = failures.map(({ name }) => dataNames[name]).join(", ");
    showDialog({ ...recovery.resetDialog(names), onConfirm: reset.mutate });
  }

  return (
    <>
      <OutcomeHeader
        mascotVariant="empty"
        title={recovery.failedTitle}
        message={recovery.failedMessage}
      />
      <PreferenceGroup>
        {failures.map(({ name, cause }) => (
          <PreferenceRow
            key={name}
            icon={CAUSE_ICONS[cause]}
            label={dataNames[name]}
            description={recovery.causes[cause]}
          />
        ))}
      </PreferenceGroup>
      <View className="gap-2">
        <Button label={common.retry} disabled={isBusy} onPress={onRetry} />
        {canPreserve && (
          <>
            {isInBackups && (
              <Button
                tone="accent"
                label={recovery.restore}
                disabled={isBusy}
                onPress={restoration.mutate}
              />
            )}
            <ShareUnreadableDataButton />
            <Button
              tone="outline"
              label={recovery.reset}
              disabled={isBusy}
              onPress={confirmReset}
            />
          </>
        )}
      </View>
    </>
  );
}
