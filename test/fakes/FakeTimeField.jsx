import { useState } from "react";
import { TextInput, View } from "react-native";

import IconButton from "../../src/shared/components/IconButton";
import { padTwoDigits } from "../../src/shared/lib/dates";

// Tailwind generates only the classes that occur in src/.
const INPUT_STYLE = { width: 96 };

/** A number from 0 to below `valueCount`, typed or stepped. */
export default function FakeTimeField({ label, value, valueCount, onChange }) {
  const [typedText, setTypedText] = useState(null);

  function stepValue(step) {
    setTypedText(null);
    onChange((value + step + valueCount) % valueCount);
  }

  function changeText(text) {
    if (/^\d*$/.test(text) && Number(text) < valueCount) {
      setTypedText(text);
      onChange(Number(text));
    }
  }

  return (
    <View className="items-center">
      <IconButton icon="chevron-up" label={`${label} +1`} onPress={() => stepValue(1)} />
      <TextInput
        aria-label={label}
        inputMode="numeric"
        maxLength={2}
        selectTextOnFocus
        value={typedText ?? padTwoDigits(value)}
        onChangeText={changeText}
        onBlur={() => setTypedText(null)}
        style={INPUT_STYLE}
        className="rounded-button bg-accentSubtle py-3 text-center font-bold text-display text-accent"
      />
      <IconButton icon="chevron-down" label={`${label} −1`} onPress={() => stepValue(-1)} />
    </View>
  );
}
