import { useNavigation } from "@react-navigation/native";
import { FlatList, View } from "react-native";

import Button from "../../../shared/components/Button";
import Divider from "../../../shared/components/Divider";
import { useI18n } from "../../../shared/providers/I18nProvider";
import ImportSummary from "./ImportSummary";
import SkippedRow from "./SkippedRow";

/** The rows to correct come first: in a second import they would be lost among the stored ones. */
function sortRows(skippedRows) {
  const isStored = ({ reason }) => reason === "alreadyStored";
  return [...skippedRows.filter((row) => !isStored(row)), ...skippedRows.filter(isStored)];
}

export default function ImportReport({ fileName, report }) {
  const navigation = useNavigation();
  const { strings } = useI18n();
  return (
    <>
      <FlatList
        data={sortRows(report.skippedRows)}
        renderItem={({ item }) => <SkippedRow row={item} />}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={<ImportSummary fileName={fileName} report={report} />}
        windowSize={5}
        contentContainerClassName={`grow px-margin pb-2 ${report.skippedRows.length === 0 ? "justify-center" : ""}`}
      />
      <View className="px-margin pb-4 pt-2">
        <Button label={strings.backup.done} onPress={navigation.goBack} />
      </View>
    </>
  );
}
