import { ScrollView, View } from "react-native";

import ListRow from "../../../shared/components/ListRow";
import Notice from "../../../shared/components/Notice";
import StackScreen from "../../../shared/components/StackScreen";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useStoredBirthdaysQuery } from "../../birthdays/queries/birthdayQueries";
import IconBadge from "../components/IconBadge";
import TransferOption from "../components/TransferOption";
import UnreadableDataNotice from "../components/UnreadableDataNotice";
import { createBirthdayFile, createTransferFile } from "../lib/outputFiles";
import { useShareFileMutation } from "../queries/exportMutations";

const STEP_ICONS = {
  share: "share-social-outline",
  save: "phone-portrait-outline",
  import: "folder-open-outline",
};

export default function TransferScreen() {
  const { backup } = useI18n().strings;
  const { transfer } = backup;
  const { data: birthdays } = useStoredBirthdaysQuery();
  const { mutate: shareFile, isPending } = useShareFileMutation();
  const isEmpty = birthdays?.length === 0;
  return (
    <StackScreen title={transfer.title}>
      <ScrollView contentContainerClassName="gap-3 px-margin pb-6">
        <UnreadableDataNotice />
        <View>
          {Object.entries(STEP_ICONS).map(([step, icon]) => (
            <ListRow key={step} leading={<IconBadge name={icon} />} {...transfer.steps[step]} />
          ))}
        </View>
        <TransferOption
          {...transfer.everything}
          disabled={isPending}
          onPress={() => shareFile(createTransferFile)}
        />
        <TransferOption
          {...transfer.birthdaysOnly}
          description={isEmpty ? backup.export.empty : transfer.birthdaysOnly.description}
          tone="outline"
          disabled={isPending || isEmpty}
          onPress={() => shareFile(createBirthdayFile)}
        />
        <Notice message={transfer.privacy} />
      </ScrollView>
    </StackScreen>
  );
}
