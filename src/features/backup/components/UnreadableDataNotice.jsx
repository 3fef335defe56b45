import { useNavigation } from "@react-navigation/native";

import Notice from "../../../shared/components/Notice";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useUserDataStatus } from "../hooks/useUserDataStatus";

/** Renders nothing while all stored user data is readable. */
export default function UnreadableDataNotice() {
  const navigation = useNavigation();
  const { recovery } = useI18n().strings.backup;
  const { failures } = useUserDataStatus();
  if (failures.length === 0) {
    return null;
  }
  return (
    <Notice
      isError
      message={recovery.notice}
      action={{ label: recovery.open, onPress: () => navigation.navigate("DataRecovery") }}
    />
  );
}
