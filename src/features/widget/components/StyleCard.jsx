import { View } from "react-native";

import Icon from "../../../shared/components/Icon";
import Touchable from "../../../shared/components/Touchable";
import Typography from "../../../shared/components/Typography";
import { useI18n } from "../../../shared/providers/I18nProvider";
import StyleImage from "./StyleImage";

export default function StyleCard({ widgetStyle, isSelected, onPress }) {
  const { strings } = useI18n();
  const name = strings.widget.styleName(widgetStyle);
  const description = strings.widget.styleDescriptions[widgetStyle];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${name}. ${description}`}
      onPress={onPress}
      className={`gap-3 rounded-card border-2 bg-surface p-4 ${isSelected ? "border-accent" : "border-surface"}`}
    >
      <StyleImage widgetStyle={widgetStyle} />
      <View>
        <View className="flex-row items-center justify-between">
          <Typography weight="semibold">{name}</Typography>
          {isSelected && <Icon name="checkmark-circle" size={20} color="accent" />}
        </View>
        <Typography variant="caption" color="textSecondary">
          {description}
        </Typography>
      </View>
    </Touchable>
  );
}
