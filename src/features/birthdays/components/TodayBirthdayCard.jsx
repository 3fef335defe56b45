import { View } from "react-native";

import Card from "../../../shared/components/Card";
import Touchable from "../../../shared/components/Touchable";
import Typography from "../../../shared/components/Typography";
import { useIsLargeText } from "../../../shared/hooks/useIsLargeText";
import { useI18n } from "../../../shared/providers/I18nProvider";
import GreetingMark from "../../greetings/components/GreetingMark";
import { useCelebrantLabel } from "../../greetings/hooks/useCelebrantLabel";
import { useGreetingStatus } from "../../greetings/hooks/useGreetingStatus";
import { describeBirthday } from "../lib/describeBirthday";

const MAX_TITLE_LENGTH = 14;
const MAX_INLINE_NAME_LENGTH = 28;

/** The remaining props go to the card, which is one button. */
export default function TodayBirthdayCard({ celebrant, ...touchableProps }) {
  const { language, strings } = useI18n();
  const isLargeText = useIsLargeText();
  const { isGreeted } = useGreetingStatus(celebrant);
  const label = useCelebrantLabel(celebrant, isGreeted);
  const { displayName, age } = celebrant;
  const isStacked = isLargeText || displayName.length > MAX_INLINE_NAME_LENGTH;
  return (
    <Touchable aria-label={label} className="mb-2" {...touchableProps}>
      <Card
        tone="birthday"
        className={`gap-3 ${isStacked ? "items-start" : "flex-row items-center"}`}
      >
        <View className={isStacked ? "w-full" : "flex-1"}>
          <Typography variant="caption" color="birthday">
            {describeBirthday(strings.birthdays.today, age, language)}
          </Typography>
          <Typography
            variant={displayName.length > MAX_TITLE_LENGTH ? "heading" : "title"}
            weight="bold"
          >
            {displayName}
          </Typography>
        </View>
        {isGreeted ? (
          <GreetingMark isGreeted />
        ) : (
          <View className="rounded-chip bg-accent px-4 py-2">
            <Typography variant="label" color="onAccent">
              {strings.greetings.greet}
            </Typography>
          </View>
        )}
      </Card>
    </Touchable>
  );
}
