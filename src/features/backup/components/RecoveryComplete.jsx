import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import Button from "../../../shared/components/Button";
import { useI18n } from "../../../shared/providers/I18nProvider";
import OutcomeHeader from "./OutcomeHeader";
import ShareUnreadableDataButton from "./ShareUnreadableDataButton";

export default function RecoveryComplete({ hasPreservedData }) {
  const navigation = useNavigation();
  const { done, recovery } = useI18n().strings.backup;
  return (
    <>
      <OutcomeHeader
        mascotVariant="idle"
        title={recovery.readableTitle}
        message={hasPreservedData ? recovery.preservedMessage : recovery.readableMessage}
      />
      <View className="gap-2">
        <Button label={done} onPress={navigation.goBack} />
        {hasPreservedData && <ShareUnreadableDataButton />}
      </View>
    </>
  );
}
