// uuid needs this polyfill of crypto.getRandomValues first.
import "react-native-get-random-values";

import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { v4 as createId } from "uuid";

import { useI18n } from "../../../shared/providers/I18nProvider";
import { useLocalDay } from "../../../shared/providers/LocalDayProvider";
import { useServices } from "../../../shared/providers/ServicesProvider";
import { useUserDataStatus } from "../hooks/useUserDataStatus";
import { MAX_FILE_BYTES } from "../lib/fileText";
import { importFile } from "../lib/importFile";
import { resetUnreadableData } from "../lib/recovery";

/**
 * Imports a file that the user picks, and opens the result.
 * With `isRecovery`, the file also takes the place of unreadable data.
 */
export function useImportMutation({ isRecovery }) {
  const navigation = useNavigation();
  const { clock, files, storage } = useServices();
  const { strings } = useI18n();
  const { currentDate } = useLocalDay();
  const { refetchUserData } = useUserDataStatus();
  return useMutation({
    async mutationFn() {
      const file = await files.pickFile(MAX_FILE_BYTES);
      const context = { now: clock.getNow(), currentDate, createId, isRecovery };
      return file && { fileName: file.name, ...(await importFile(storage, file.bytes, context)) };
    },
    async onSuccess(result) {
      if (result) {
        await refetchUserData();
        navigation.navigate("ImportResult", { ...result, isRecovery });
      }
    },
    meta: { errorMessage: strings.backup.import.failed },
  });
}

export function useResetUnreadableDataMutation() {
  const { storage } = useServices();
  const { strings } = useI18n();
  const { refetchUserData } = useUserDataStatus();
  return useMutation({
    mutationFn: () => resetUnreadableData(storage),
    onSuccess: refetchUserData,
    meta: { errorMessage: strings.common.saveFailed },
  });
}
