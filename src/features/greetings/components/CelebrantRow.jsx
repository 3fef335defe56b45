import { memo } from "react";

import ListRow from "../../../shared/components/ListRow";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useCelebrantLabel } from "../hooks/useCelebrantLabel";
import { useGreetingStatus } from "../hooks/useGreetingStatus";
import { describeOccasion } from "../lib/celebrant";
import { openGreetSheet } from "../stores/greetSheetStore";
import CelebrantAvatar from "./CelebrantAvatar";
import GreetingMark from "./GreetingMark";

function CelebrantRow({ celebrant }) {
  const { language } = useI18n();
  const { isDue, isGreeted } = useGreetingStatus(celebrant);
  const label = useCelebrantLabel(celebrant, isGreeted);
  return (
    <ListRow
      aria-label={label}
      title={celebrant.displayName}
      subtitle={describeOccasion(celebrant, language)}
      leading={<CelebrantAvatar celebrant={celebrant} hasStar={celebrant.isFavorite} />}
      trailing={isDue && <GreetingMark isGreeted={isGreeted} />}
      onPress={() => openGreetSheet(celebrant)}
    />
  );
}

// A list renders again for each batch of rows that scrolls in.
export default memo(CelebrantRow);
