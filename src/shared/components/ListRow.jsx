import { View } from "react-native";

import Touchable from "./Touchable";
import Typography from "./Typography";

/**
 * A flat row that screen readers announce as one item. It is a button when it has `onPress`.
 * @prop {ReactNode} [leading] An avatar, icon or date.
 * @prop {ReactNode} [trailing] A chevron, pill or value, never a control of its own.
 */
export default function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  className = "",
  ...containerProps
}) {
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container
      accessible
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      className={`min-h-[58px] flex-row items-center gap-3 py-1.5 ${className}`}
      {...containerProps}
    >
      {leading}
      <View className="flex-1">
        <Typography weight="semibold" color={titleColor}>
          {title}
        </Typography>
        {subtitle ? (
          <Typography variant="caption" color="textSecondary">
            {subtitle}
          </Typography>
        ) : null}
      </View>
      {trailing}
    </Container>
  );
}
