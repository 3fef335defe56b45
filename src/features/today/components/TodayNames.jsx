import { useMemo, useState } from "react";
import { View } from "react-native";

import Chip from "../../../shared/components/Chip";
import Touchable from "../../../shared/components/Touchable";
import Typography from "../../../shared/components/Typography";
import { useI18n } from "../../../shared/providers/I18nProvider";
import NameChips from "../../agenda/components/NameChips";
import ObservancePills from "../../agenda/components/ObservancePills";
import { useOpenNameDetail } from "../../agenda/hooks/useOpenNameDetail";
import { getSaintLabel } from "../../calendar/lib/labels";
import { getHeadline } from "../lib/headline";

export default function TodayNames({ day }) {
  const { language, strings } = useI18n();
  const openNameDetail = useOpenNameDetail();
  const [isExpanded, setIsExpanded] = useState(false);
  const { names, otherNames, feasts } = useMemo(() => getHeadline(day, language), [day, language]);

  const isCollapsed = otherNames.length > 0 && !isExpanded;
  const saints = (isCollapsed ? feasts : day.feasts).map((feast) => getSaintLabel(feast, language));
  // On a day without names, the main feast is the headline.
  const subtitle = (names.length > 0 ? saints : saints.slice(1)).join("\n");

  return (
    <View>
      {names.length === 0 && (
        <Typography variant="title" className="pt-2">
          {saints[0]}
        </Typography>
      )}
      <View className="flex-row items-end gap-2">
        <View className="shrink flex-row flex-wrap gap-x-2 py-1">
          {names.map((name, nameIndex) => (
            <Touchable
              key={name.label}
              aria-label={name.label}
              onPress={() => openNameDetail(name)}
              hitSlop={4}
              className="max-w-full"
            >
              <Typography variant="display">
                {nameIndex < names.length - 1 ? `${name.label},` : name.label}
              </Typography>
            </Touchable>
          ))}
        </View>
        {otherNames.length > 0 && (
          <Chip
            tone="outline"
            label={isExpanded ? "−" : `+${otherNames.length}`}
            aria-label={
              isExpanded ? strings.today.fewerNames : strings.today.moreNames(otherNames.length)
            }
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </View>
      {subtitle !== "" && (
        <Typography weight="medium" color="textSecondary">
          {subtitle}
        </Typography>
      )}
      {isExpanded && <NameChips names={otherNames} className="pt-1.5" />}
      <ObservancePills day={day} />
    </View>
  );
}
