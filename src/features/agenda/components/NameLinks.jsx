import { View } from "react-native";

import Touchable from "../../../shared/components/Touchable";
import Typography from "../../../shared/components/Typography";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useOpenNameDetail } from "../hooks/useOpenNameDetail";
import { usePagedItems } from "../hooks/usePagedItems";

const INITIAL_NAME_COUNT = 3;
// The padding makes a 48 dp target, and the negative margin keeps wrapped lines close together.
const LINK_CLASS = "-my-2 min-w-touch max-w-full py-[13px]";

/**
 * A line of names, each of which opens Name Detail.
 * @prop {object[]} names Entries of `dayNames.js`.
 */
export default function NameLinks({ names }) {
  const { strings } = useI18n();
  const openNameDetail = useOpenNameDetail();
  const { visibleItems, hiddenCount, showNextPage } = usePagedItems(names, INITIAL_NAME_COUNT);
  return (
    <View className="flex-row flex-wrap gap-x-1 py-2">
      {visibleItems.map((dayName, index) => (
        <Touchable
          key={dayName.label}
          aria-label={dayName.label}
          className={LINK_CLASS}
          onPress={() => openNameDetail(dayName)}
        >
          <Typography weight="medium">
            {index < visibleItems.length - 1 ? `${dayName.label},` : dayName.label}
          </Typography>
        </Touchable>
      ))}
      {hiddenCount > 0 && (
        <Touchable
          aria-label={strings.agenda.moreNames(hiddenCount)}
          className={`-mr-5 pl-1 ${LINK_CLASS}`}
          onPress={showNextPage}
        >
          <Typography weight="medium" color="textSecondary">{`+${hiddenCount}`}</Typography>
        </Touchable>
      )}
    </View>
  );
}
