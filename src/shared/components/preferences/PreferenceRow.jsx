import { View } from "react-native";

import { useIsLargeText } from "../../hooks/useIsLargeText";
import Icon from "../Icon";
import Touchable from "../Touchable";
import Typography from "../Typography";

/**
 * A row of a `PreferenceGroup`. With `onPress` it is a button and ends in a chevron.
 * @prop {string} [value] The current choice, beside the label.
 * @prop {string} [description] A second line.
 * @prop {ReactNode} [trailing] Replaces the chevron.
 */
export default function PreferenceRow({
  icon,
  label,
  value,
  description,
  trailing,
  ...containerProps
}) {
  const isLargeText = useIsLargeText();
  const isPressable = Boolean(containerProps.onPress);
  const Container = isPressable ? Touchable : View;
  return (
    <Container
      accessible
      aria-label={[label, value, description].filter(Boolean).join(", ")}
      className="min-h-[50px] flex-row items-center gap-3 px-4 py-2"
      {...containerProps}
    >
      {icon && !isLargeText && <Icon name={icon} color="textSecondary" />}
      <View className="flex-1">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Typography weight="medium" className="max-w-full">
            {label}
          </Typography>
          {value ? (
            <Typography color="textSecondary" className="max-w-full">
              {value}
            </Typography>
          ) : null}
        </View>
        {description ? (
          <Typography variant="caption" color="textSecondary">
            {description}
          </Typography>
        ) : null}
      </View>
      {trailing ?? (isPressable && <Icon name="chevron-forward" size={18} color="textSecondary" />)}
    </Container>
  );
}
