import { useNavigation } from "@react-navigation/native";

import PreferenceRow from "../../../shared/components/preferences/PreferenceRow";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { showToast } from "../../../shared/stores/toastStore";
import { useStoredBirthdaysQuery } from "../../birthdays/queries/birthdayQueries";
import { useExportStatus } from "../hooks/useExportStatus";
import { useExportMutation } from "../queries/exportMutations";

export default function ExportPreference() {
  const navigation = useNavigation();
  const labels = useI18n().strings.backup.export;
  const { data: birthdays, isError } = useStoredBirthdaysQuery();
  const status = useExportStatus(birthdays);
  const { mutate: exportBirthdays, isPending } = useExportMutation();

  function startExport() {
    if (isError) {
      navigation.navigate("DataRecovery");
    } else if (birthdays?.length === 0) {
      showToast(labels.empty);
    } else {
      exportBirthdays();
    }
  }

  return (
    <PreferenceRow
      icon="download-outline"
      label={labels.title}
      description={status}
      disabled={isPending}
      onPress={startExport}
    />
  );
}
