import { useLayoutEffect } from "react";

import StackScreen from "../../../shared/components/StackScreen";
import { useI18n } from "../../../shared/providers/I18nProvider";
import MonthAgenda from "../../agenda/components/MonthAgenda";

/** Route parameters: `{ date }`, which is null for the current date. */
export default function SearchByDateScreen({ navigation, route }) {
  const { strings } = useI18n();

  useLayoutEffect(() => {
    // From iOS 26 a swipe to the right anywhere goes back. Here it shows the previous month.
    navigation.setOptions({ fullScreenGestureEnabled: false });
  }, [navigation]);

  return (
    <StackScreen title={strings.search.byDateTitle}>
      <MonthAgenda initialDate={route.params.date} />
    </StackScreen>
  );
}
