import { View } from "react-native";

import Touchable from "../../../shared/components/Touchable";
import Typography from "../../../shared/components/Typography";
import { usePagedItems } from "../../../shared/hooks/usePagedItems";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useOpenNameDetail } from "../hooks/useOpenNameDetail";

const INITIAL_NAME_COUNT = 3;
// The padding makes a 48 dp target, and the negative margins keep the names close together.
const LINK_CLASS = "-mx-1.5 -my-2 min-w-touch max-w-full px-1.5 py-[13px]";

/**
 * A line of names, each of which opens Name Detail.
 * @prop {object[]} names Entries of `dayNames.js`.
 */
export default function NameLinks({ names }) {
  const { strings } = useI18n();
  const openNameDetail = useOpenNameDetail();
  const { visibleItems, hiddenCount, showNextPage } = usePagedItems(names, INITIAL_NAME_COUNT);
  return (
    <View className="flex-row items-start">
      <View className="flex-1 flex-row flex-wrap gap-x-1 py-2">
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
      </View>
      {hiddenCount > 0 && (
        <Touchable
          aria-label={strings.agenda.moreNames(hiddenCount)}
          className="-mr-4 min-w-touch items-center py-[15px]"
          onPress={showNextPage}
        >
          <Typography
            variant="caption"
            weight="semibold"
            color="textSecondary"
          >{`+${hiddenCount}`}</Typography>
        </Touchable>
      )}
    </View>
  );
}
