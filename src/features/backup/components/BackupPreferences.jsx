import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import PreferenceGroup from "../../../shared/components/preferences/PreferenceGroup";
import PreferenceRow from "../../../shared/components/preferences/PreferenceRow";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useImportMutation } from "../queries/importMutations";
import { useHasPreservedDataQuery } from "../queries/recoveryQueries";
import ExportPreference from "./ExportPreference";
import UnreadableDataNotice from "./UnreadableDataNotice";

export default function BackupPreferences() {
  const navigation = useNavigation();
  const { backup } = useI18n().strings;
  const { data: hasPreservedData } = useHasPreservedDataQuery();
  const { mutate: importFile, isPending } = useImportMutation({ isRecovery: false });
  return (
    <View className="gap-3">
      <UnreadableDataNotice />
      <PreferenceGroup title={backup.title}>
        <ExportPreference />
        <PreferenceRow
          icon="folder-open-outline"
          label={backup.import.title}
          disabled={isPending}
          onPress={importFile}
        />
        <PreferenceRow
          icon="phone-portrait-outline"
          label={backup.transfer.title}
          onPress={() => navigation.navigate("Transfer")}
        />
        <PreferenceRow
          icon="document-text-outline"
          label={backup.format.title}
          onPress={() => navigation.navigate("FileFormat")}
        />
        {hasPreservedData && (
          <PreferenceRow
            icon="medkit-outline"
            label={backup.recovery.title}
            description={backup.recovery.preservedDescription}
            onPress={() => navigation.navigate("DataRecovery")}
          />
        )}
      </PreferenceGroup>
    </View>
  );
}
