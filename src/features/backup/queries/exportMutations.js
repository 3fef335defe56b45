import { useMutation } from "@tanstack/react-query";

import { useStorageMutation } from "../../../shared/hooks/useStorageMutation";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useLocalDay } from "../../../shared/providers/LocalDayProvider";
import { useServices } from "../../../shared/providers/ServicesProvider";
import { SETTINGS_QUERY_KEY } from "../../../shared/settings/settingsQueries";
import { updateSettings } from "../../../shared/settings/settingsStorage";
import { showToast } from "../../../shared/stores/toastStore";
import { createBirthdayFile } from "../lib/outputFiles";

/** A mutation of its own, so that its failure does not report a saved file as lost. */
function useRecordExportMutation() {
  const { strings } = useI18n();
  return useStorageMutation(SETTINGS_QUERY_KEY, updateSettings, {
    errorMessage: strings.backup.export.dateNotRecorded,
  });
}

export function useExportMutation() {
  const { clock, files, haptics, storage } = useServices();
  const { strings } = useI18n();
  const { timeZone } = useLocalDay();
  const { mutate: recordExport } = useRecordExportMutation();
  return useMutation({
    async mutationFn() {
      const file = await createBirthdayFile(storage, { now: clock.getNow(), timeZone });
      const { isCancelled } = await files.saveFile(file);
      return { isCancelled, checksum: file.checksum };
    },
    onSuccess({ isCancelled, checksum }) {
      if (!isCancelled) {
        haptics.playConfirmation();
        showToast(strings.backup.export.saved);
        recordExport({ lastExportAt: clock.getNow().toISOString(), lastExportChecksum: checksum });
      }
    },
    meta: { errorMessage: strings.backup.export.failed },
  });
}

/**
 * The mutation takes a `create…File` function of outputFiles.js. Success shows nothing, since the
 * platforms do not report whether the user shared the file.
 */
export function useShareFileMutation() {
  const { clock, files, storage } = useServices();
  const { strings } = useI18n();
  const { timeZone } = useLocalDay();
  return useMutation({
    mutationFn: async (createFile) =>
      files.shareFile(await createFile(storage, { now: clock.getNow(), timeZone })),
    meta: { errorMessage: strings.backup.shareFailed },
  });
}
