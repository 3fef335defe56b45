import { Platform, View } from "react-native";

import Icon from "../../shared/components/Icon";
import Touchable from "../../shared/components/Touchable";
import Typography from "../../shared/components/Typography";

// VoiceOver announces tabs only inside a container with this trait.
const ROLE_PROPS = Platform.OS === "ios" ? { accessibilityRole: "tabbar" } : { role: "tablist" };

export default function TabBar({ state, descriptors, navigation, insets }) {
  function openTab(route) {
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View
      {...ROLE_PROPS}
      className="flex-row border-t border-surface bg-background"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, routeIndex) => {
        const { icon, title } = descriptors[route.key].options;
        const isSelected = routeIndex === state.index;
        const color = isSelected ? "textPrimary" : "textSecondary";
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={isSelected}
            onPress={() => openTab(route)}
            className="min-h-[58px] flex-1 items-center justify-center gap-0.5"
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
            <Typography
              variant="tab"
              weight={isSelected ? "semibold" : "medium"}
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {title}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}
