import { useNavigation } from "@react-navigation/native";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useI18n } from "../providers/I18nProvider";
import IconButton from "./IconButton";
import Typography from "./Typography";

/**
 * The frame of a screen above the tabs: a back button, an optional `title` and `actions`.
 * It keeps the content clear of the keyboard. The content scrolls itself and sets its own margin.
 */
export default function StackScreen({ title, actions, children }) {
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { strings } = useI18n();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      {/* An edge-to-edge Android window does not resize for the keyboard, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <View className="flex-row items-center py-2 pl-1 pr-2">
          <IconButton icon="chevron-back" label={strings.common.back} onPress={navigation.goBack} />
          {title && (
            <Typography role="heading" variant="heading" className="flex-1">
              {title}
            </Typography>
          )}
          {actions}
        </View>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
