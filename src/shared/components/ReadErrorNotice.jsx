import { useNavigation } from "@react-navigation/native";

import { useI18n } from "../providers/I18nProvider";
import Notice from "./Notice";

/** Reads a failed `query` of stored data again, and opens recovery if it still fails. */
export default function ReadErrorNotice({ query, message }) {
  const navigation = useNavigation();
  const { strings } = useI18n();

  async function recoverData() {
    if ((await query.refetch()).isError) {
      navigation.navigate("DataRecovery");
    }
  }

  return (
    <Notice
      isError
      message={message}
      action={{ label: strings.common.recoverData, onPress: recoverData }}
    />
  );
}
