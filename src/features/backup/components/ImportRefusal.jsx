import { useNavigation } from "@react-navigation/native";
import { ScrollView } from "react-native";

import Button from "../../../shared/components/Button";
import EmptyState from "../../../shared/components/EmptyState";
import Pill from "../../../shared/components/Pill";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { MAX_BIRTHDAY_COUNT } from "../../birthdays/lib/birthdayStorage";
import { MAX_LINK_COUNT } from "../../contacts/lib/linkStorage";
import { COLUMNS } from "../lib/csv/header";
import { MAX_FILE_MEGABYTES } from "../lib/fileText";
import { useImportMutation } from "../queries/importMutations";

export default function ImportRefusal({ fileName, refusal, isRecovery }) {
  const navigation = useNavigation();
  const { backup } = useI18n().strings;
  const { mutate: importFile, isPending } = useImportMutation({ isRecovery });
  const { title, message } = backup.refusals[refusal.code]({
    column: refusal.column,
    header: COLUMNS.join(", "),
    maxBirthdayCount: MAX_BIRTHDAY_COUNT,
    maxLinkCount: MAX_LINK_COUNT,
    maxMegabytes: MAX_FILE_MEGABYTES,
  });
  return (
    <ScrollView contentContainerClassName="gap-2 px-margin pb-6">
      <EmptyState title={title} message={message}>
        <Pill tone="neutral" icon="document-outline" label={fileName} />
      </EmptyState>
      {refusal.code === "unreadableStorage" ? (
        <Button label={backup.recovery.open} onPress={() => navigation.replace("DataRecovery")} />
      ) : (
        <>
          <Button label={backup.import.chooseAnother} disabled={isPending} onPress={importFile} />
          <Button
            tone="neutral"
            label={backup.format.open}
            onPress={() => navigation.navigate("FileFormat")}
          />
        </>
      )}
    </ScrollView>
  );
}
