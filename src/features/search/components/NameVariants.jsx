import { View } from "react-native";

import Typography from "../../../shared/components/Typography";
import { usePagedItems } from "../../../shared/hooks/usePagedItems";
import { useI18n } from "../../../shared/providers/I18nProvider";
import MoreNamesChip from "../../agenda/components/MoreNamesChip";
import { formatNameForms } from "../lib/nameLabels";
import SectionLabel from "./SectionLabel";

const INITIAL_VARIANT_COUNT = 5;

/** The variants of `nameDay` other than `name`. */
export default function NameVariants({ nameDay, name }) {
  const { language, strings } = useI18n();
  const variants = nameDay.names.filter((variant) => variant !== name);
  const { visibleItems, hiddenCount, showNextPage } = usePagedItems(
    variants,
    INITIAL_VARIANT_COUNT,
  );
  if (variants.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionLabel label={strings.search.nameDetail.variants} />
      <View className="flex-row flex-wrap items-center gap-x-2">
        {visibleItems.map((variant) => (
          <View key={variant} className="my-1 max-w-full rounded-chip bg-surface px-3.5 py-2">
            <Typography variant="label">{formatNameForms(nameDay, language, variant)}</Typography>
          </View>
        ))}
        {hiddenCount > 0 && <MoreNamesChip count={hiddenCount} onPress={showNextPage} />}
      </View>
    </View>
  );
}
