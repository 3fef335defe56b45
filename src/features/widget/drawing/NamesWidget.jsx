import { FlexWidget } from "react-native-android-widget";

import { formatShortDayMonth, formatWeekday } from "../../../shared/i18n/formatDate";
import palettes from "../../../shared/styles/palettes.json";
import { formatCompactDate } from "../lib/formatCompactDate";
import { selectLayout } from "../lib/selectLayout";
import WidgetCard from "./WidgetCard";
import WidgetText from "./WidgetText";

const ROW_LAYOUT = { width: 280, height: 92, paddingVertical: 0, isRow: true };
const COLUMN_LAYOUT = { width: 152, height: 160, paddingVertical: 14 };
const COMPACT_LAYOUT = { width: 152, height: 108, paddingVertical: 9, isCompact: true };
const MIN_ROW_ASPECT_RATIO = 1.6;

const { light, dark } = palettes;
const COLORS = {
  light: { background: light.accent, date: light.onAccent, text: light.onAccent },
  dark: { background: dark.accentSubtle, date: dark.accent, text: dark.textPrimary },
};

/** Style A: the date and the top names, or the feast on a day without names. */
export default function NamesWidget({ content, size, theme }) {
  const { date, language, names, feastTitle } = content;
  const fullLayout = size.width / size.height >= MIN_ROW_ASPECT_RATIO ? ROW_LAYOUT : COLUMN_LAYOUT;
  const { scale, paddingVertical, isRow, isCompact } = selectLayout(
    [fullLayout, COMPACT_LAYOUT],
    size,
  );
  const colors = COLORS[theme];
  const hasNames = names.length > 0;
  return (
    <WidgetCard
      content={content}
      style={{
        ...(isRow && { flexDirection: "row", alignItems: "center", flexGap: 20 * scale }),
        paddingLeft: (isRow ? 20 : 15) * scale,
        paddingRight: 10 * scale,
        paddingVertical: paddingVertical * scale,
        backgroundColor: colors.background,
      }}
    >
      <FlexWidget>
        <WidgetText
          text={isCompact ? formatCompactDate(date, language) : formatWeekday(date, language)}
          variant="caption"
          weight="medium"
          color={colors.date}
          scale={scale}
        />
        {!isCompact && (
          <WidgetText
            text={formatShortDayMonth(date, language)}
            variant="title"
            weight="bold"
            color={colors.date}
            scale={scale}
          />
        )}
      </FlexWidget>
      <FlexWidget
        style={
          isRow
            ? { flex: 1, width: 0, alignItems: "center" }
            : { flex: 1, width: "match_parent", height: 0, justifyContent: "flex-end" }
        }
      >
        <WidgetText
          text={hasNames ? names.join("\n") : feastTitle}
          variant={hasNames ? "body" : "caption"}
          weight="semibold"
          color={colors.text}
          scale={scale}
          lineCount={hasNames || isCompact ? 3 : 4}
        />
      </FlexWidget>
    </WidgetCard>
  );
}
