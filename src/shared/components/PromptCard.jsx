import { View } from "react-native";

import { useI18n } from "../providers/I18nProvider";
import Button from "./Button";
import Card from "./Card";
import IconButton from "./IconButton";
import Typography from "./Typography";

/**
 * A dismissible offer, such as a permission.
 * @prop {{ label: string, onPress: Function }} action
 */
export default function PromptCard({ title, message, action, onDismiss }) {
  const { strings } = useI18n();
  return (
    <Card className="gap-1">
      <Typography role="heading" variant="heading" className="pr-8">
        {title}
      </Typography>
      <Typography color="textSecondary">{message}</Typography>
      <Button className="mt-2" {...action} />
      <View className="absolute right-1 top-1">
        <IconButton
          icon="close"
          size={20}
          color="textSecondary"
          label={strings.common.notNow}
          onPress={onDismiss}
        />
      </View>
    </Card>
  );
}
