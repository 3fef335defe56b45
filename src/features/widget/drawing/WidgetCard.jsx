import { FlexWidget } from "react-native-android-widget";

import { formatWeekdayDate } from "../../../shared/i18n/formatDate";
import { TODAY_LINK } from "../lib/todayLink";

/** The root of a widget. Android shows it as an image, so the label repeats all of `content`. */
export default function WidgetCard({ content, style, children }) {
  const { date, language, names, feastTitle, badges } = content;
  const sentences = [
    formatWeekdayDate(date, language),
    names.join(", ") || feastTitle,
    ...badges.map(({ label }) => label),
  ];
  return (
    <FlexWidget
      accessibilityLabel={sentences.join(". ")}
      clickAction="OPEN_URI"
      clickActionData={{ uri: TODAY_LINK }}
      style={{ width: "match_parent", height: "match_parent", borderRadius: 24, ...style }}
    >
      {children}
    </FlexWidget>
  );
}
