import { useRef, useState } from "react";
import { ScrollView, View } from "react-native";

import Button from "../../../shared/components/Button";
import { useFormExit } from "../../../shared/hooks/useFormExit";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { useBirthdayActions } from "../hooks/useBirthdayActions";
import { useBirthdayForm } from "../hooks/useBirthdayForm";
import BirthdayFields from "./BirthdayFields";

/** @prop {object} [initialBirthday] The stored record to edit. Without it the form adds one. */
export default function BirthdayForm({ initialBirthday }) {
  const { strings } = useI18n();
  // The form outlives a deleted record until the screen has closed.
  const [birthday] = useState(initialBirthday);
  const form = useBirthdayForm(birthday);
  const { saveBirthday, deleteBirthday, isPending, isSuccess } = useBirthdayActions(birthday);
  const scrollViewRef = useRef(null);
  const offsetByFieldRef = useRef(new Map());

  useFormExit({
    isDirty: form.isDirty,
    isSaved: isSuccess,
    discardDialog: strings.birthdays.form.discardDialog,
  });

  function storeOffset(fieldNames, { nativeEvent }) {
    fieldNames.forEach((fieldName) =>
      offsetByFieldRef.current.set(fieldName, nativeEvent.layout.y),
    );
  }

  function scrollToField(fieldName) {
    scrollViewRef.current.scrollTo({ y: offsetByFieldRef.current.get(fieldName) });
  }

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-4 px-margin pb-4"
      >
        <BirthdayFields form={form} autoFocus={!birthday} onFieldsLayout={storeOffset} />
      </ScrollView>
      <View className="flex-row gap-3 px-margin pb-3 pt-2">
        {birthday && (
          <Button
            tone="accent"
            icon="trash-outline"
            aria-label={strings.common.delete}
            disabled={isPending || isSuccess}
            onPress={deleteBirthday}
          />
        )}
        <Button
          className="flex-1"
          label={strings.common.save}
          disabled={isPending || isSuccess}
          onPress={() => form.submitValues(saveBirthday, scrollToField)}
        />
      </View>
    </>
  );
}
