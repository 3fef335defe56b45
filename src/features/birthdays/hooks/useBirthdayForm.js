import { useState } from "react";

import { useI18n } from "../../../shared/providers/I18nProvider";
import { useLocalDay } from "../../../shared/providers/LocalDayProvider";
import { createFormValues, validateFormValues } from "../lib/formValues";
import { useStoredBirthdaysQuery } from "../queries/birthdayQueries";

/** Holds the form's values. Errors show after a rejected submit, and then follow each change. */
export function useBirthdayForm(birthday) {
  const { strings } = useI18n();
  const { currentDate } = useLocalDay();
  const { data: birthdays } = useStoredBirthdaysQuery();
  const initialValues = createFormValues(birthday);
  const [values, setValues] = useState(initialValues);
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const { fields, errors } = validateFormValues(values, {
    id: birthday?.id,
    birthdays,
    currentDate,
  });

  return {
    values,
    isDirty: Object.keys(values).some(
      (fieldName) => values[fieldName] !== initialValues[fieldName],
    ),
    changeValues: (changes) => setValues((currentValues) => ({ ...currentValues, ...changes })),
    getErrorMessage: (fieldName) =>
      areErrorsVisible ? strings.birthdays.errors[fieldName][errors[fieldName]] : undefined,
    /** Calls `onValid(fields)`, or `onInvalid(fieldName)` with the first invalid field. */
    submitValues(onValid, onInvalid) {
      setAreErrorsVisible(fields === null);
      if (fields) {
        onValid(fields);
      } else {
        onInvalid(Object.keys(errors)[0]);
      }
    },
  };
}
