import { useRef } from "react";
import { View } from "react-native";

import Chip from "../../../shared/components/Chip";
import TextField from "../../../shared/components/TextField";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { insertPlaceholder } from "../lib/templates";

/** The text of a template, with a chip that inserts the name placeholder at the cursor. */
export default function TemplateField({ value, onChangeText, ...fieldProps }) {
  const labels = useI18n().strings.greetings.templates;
  const inputRef = useRef(null);
  // Null until the input reports a cursor position for the current text.
  const selectionRef = useRef(null);

  function insertName() {
    const selection = selectionRef.current ?? { start: value.length, end: value.length };
    selectionRef.current = null;
    onChangeText(insertPlaceholder(value, selection, labels.placeholder));
    inputRef.current.focus();
  }

  function storeSelection({ nativeEvent }) {
    selectionRef.current = nativeEvent.selection;
  }

  return (
    <View>
      <TextField
        ref={inputRef}
        multiline
        textAlignVertical="top"
        label={labels.text}
        value={value}
        onChangeText={onChangeText}
        onSelectionChange={storeSelection}
        {...fieldProps}
      />
      <View className="flex-row pt-1">
        <Chip
          tone="outline"
          icon="person-add-outline"
          label={labels.insertName}
          onPress={insertName}
        />
      </View>
    </View>
  );
}
