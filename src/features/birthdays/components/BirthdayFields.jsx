import { useRef } from "react";
import { View } from "react-native";

import TextField from "../../../shared/components/TextField";
import { useI18n } from "../../../shared/providers/I18nProvider";
import { hasContactLink } from "../lib/contactFields";
import ContactLinkField from "./ContactLinkField";
import DayMonthFields from "./DayMonthFields";
import NameDayField from "./NameDayField";
import NextBirthdayPreview from "./NextBirthdayPreview";

/**
 * @prop {object} form From `useBirthdayForm`.
 * @prop {Function} onFieldsLayout Receives a list of field names and their layout event.
 */
export default function BirthdayFields({ form, autoFocus, onFieldsLayout }) {
  const formStrings = useI18n().strings.birthdays.form;
  const dayInputRef = useRef(null);
  const phoneInputRef = useRef(null);
  const { values, changeValues, getErrorMessage } = form;
  // A contact's name day comes from Contacts Matching.
  const hasNameDayField = !hasContactLink(values) || values.nameDayId !== null;

  function getTextFieldProps(fieldName) {
    return {
      label: formStrings[fieldName],
      value: values[fieldName],
      errorMessage: getErrorMessage(fieldName),
      onChangeText: (text) => changeValues({ [fieldName]: text }),
      // Autofill would offer the details of the phone's owner.
      autoComplete: "off",
    };
  }

  return (
    <>
      <ContactLinkField values={values} onChange={changeValues} />
      <View onLayout={(event) => onFieldsLayout(["name"], event)}>
        <TextField
          {...getTextFieldProps("name")}
          autoFocus={autoFocus}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => dayInputRef.current.focus()}
        />
      </View>
      <View onLayout={(event) => onFieldsLayout(["day", "month"], event)}>
        <DayMonthFields form={form} dayInputRef={dayInputRef} />
      </View>
      <View onLayout={(event) => onFieldsLayout(["year"], event)}>
        <TextField
          {...getTextFieldProps("year")}
          placeholder={formStrings.optional}
          inputMode="numeric"
          maxLength={4}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => phoneInputRef.current.focus()}
        />
        <NextBirthdayPreview values={values} />
      </View>
      <View onLayout={(event) => onFieldsLayout(["phone"], event)}>
        <TextField
          {...getTextFieldProps("phone")}
          ref={phoneInputRef}
          placeholder={formStrings.optional}
          inputMode="tel"
          enterKeyHint="done"
        />
      </View>
      {hasNameDayField && (
        <NameDayField
          name={values.name}
          nameDayId={values.nameDayId}
          onChange={(nameDayId) => changeValues({ nameDayId })}
        />
      )}
    </>
  );
}
