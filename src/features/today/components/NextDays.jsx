import { Fragment, useState } from "react";
import { View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import Divider from "../../../shared/components/Divider";
import Icon from "../../../shared/components/Icon";
import ListRow from "../../../shared/components/ListRow";
import { useI18n } from "../../../shared/providers/I18nProvider";
import AgendaDayRow from "../../agenda/components/AgendaDayRow";
import { summarizeDays } from "../lib/summarizeDays";

export default function NextDays({ days }) {
  const { language, strings } = useI18n();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <ListRow
        title={strings.today.nextDays}
        subtitle={summarizeDays(days, language)}
        trailing={
          <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={20} color="textSecondary" />
        }
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Animated.View entering={FadeIn.duration(180)}>
          {days.map((day) => (
            <Fragment key={day.date}>
              <Divider />
              <AgendaDayRow day={day} />
            </Fragment>
          ))}
        </Animated.View>
      )}
    </View>
  );
}
