import Pill from "../../../shared/components/Pill";
import Touchable from "../../../shared/components/Touchable";
import { useCelebrantLabel } from "../hooks/useCelebrantLabel";
import { getCelebrantTone } from "../lib/celebrant";
import { openGreetSheet } from "../stores/greetSheetStore";

/** Extends the 26 dp pill to a 48 dp touch target. */
const HIT_SLOP = { top: 11, bottom: 11, left: 3, right: 3 };

export default function CelebrantChip({ celebrant }) {
  const { displayName, isBirthday, age } = celebrant;
  const label = useCelebrantLabel(celebrant);
  return (
    <Touchable
      aria-label={label}
      hitSlop={HIT_SLOP}
      className="max-w-full"
      onPress={() => openGreetSheet(celebrant)}
    >
      <Pill
        tone={getCelebrantTone(celebrant)}
        icon={isBirthday ? "gift" : undefined}
        label={age > 0 ? `${displayName} · ${age}` : displayName}
      />
    </Touchable>
  );
}
