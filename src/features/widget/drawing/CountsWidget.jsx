import { FlexWidget, ImageWidget } from "react-native-android-widget";

import celebrationImage from "../../../shared/assets/mascot-celebration.png";
import idleImage from "../../../shared/assets/mascot-idle.png";
import { formatWeekdayDate } from "../../../shared/i18n/formatDate";
import palettes from "../../../shared/styles/palettes.json";
import { formatCompactDate } from "../lib/formatCompactDate";
import { selectLayout } from "../lib/selectLayout";
import { wrapNames } from "../lib/wrapNames";
import WidgetBadge from "./WidgetBadge";
import WidgetCard from "./WidgetCard";
import WidgetText from "./WidgetText";

const LAYOUTS = [
  { width: 290, height: 200, lineCount: 3, badgeDirection: "column", mascotWidth: 96 },
  { width: 350, height: 128, lineCount: 2, badgeDirection: "row", mascotWidth: 96 },
  { width: 324, height: 96, lineCount: 1, badgeDirection: "row", mascotWidth: 70 },
  { width: 164, height: 180, lineCount: 3, badgeDirection: "column", mascotWidth: 0 },
  { width: 164, height: 128, lineCount: 1, badgeDirection: "column", mascotWidth: 0 },
];
const PADDING_LEFT = 16;
const PADDING_RIGHT = 6;
const MASCOT_ASPECT_RATIO = 240 / 200;
/** The task cannot measure text. No line of names averages more dp per character than this. */
const CHARACTER_WIDTH = 11;

/** Style B: the date, the names, and the number of the user's people who celebrate. */
export default function CountsWidget({ content, size, theme }) {
  const { date, language, names, feastTitle, badges } = content;
  const { scale, lineCount, badgeDirection, mascotWidth } = selectLayout(LAYOUTS, size);
  const palette = palettes[theme];
  const textWidth = size.width / scale - PADDING_LEFT - PADDING_RIGHT - mascotWidth;
  const namesText = wrapNames(names, { lineLength: textWidth / CHARACTER_WIDTH, lineCount });
  const isWide = mascotWidth > 0;
  return (
    <WidgetCard
      content={content}
      style={{
        flexDirection: "row",
        alignItems: "center",
        paddingLeft: PADDING_LEFT * scale,
        paddingRight: PADDING_RIGHT * scale,
        backgroundColor: palette.background,
      }}
    >
      <FlexWidget style={{ width: 0, flex: 1 }}>
        <WidgetText
          text={isWide ? formatWeekdayDate(date, language) : formatCompactDate(date, language)}
          variant="caption"
          weight="medium"
          color={palette.textSecondary}
          scale={scale}
        />
        <WidgetText
          text={namesText || feastTitle}
          variant={namesText ? "heading" : "label"}
          weight="semibold"
          color={palette.textPrimary}
          scale={scale}
          lineCount={lineCount}
        />
        <FlexWidget
          style={{ flexDirection: badgeDirection, flexGap: 5 * scale, marginTop: 7 * scale }}
        >
          {badges.map((badge) => (
            <WidgetBadge key={badge.label} badge={badge} palette={palette} scale={scale} />
          ))}
        </FlexWidget>
      </FlexWidget>
      {isWide && (
        <ImageWidget
          image={badges.some(({ tone }) => tone !== "neutral") ? celebrationImage : idleImage}
          imageWidth={mascotWidth * scale}
          imageHeight={(mascotWidth * scale) / MASCOT_ASPECT_RATIO}
        />
      )}
    </WidgetCard>
  );
}
