import { getLocales } from "expo-localization";

export const locale = {
  /** Returns the user's languages, such as "el", in order of preference. */
  listLanguageCodes: () => getLocales().map(({ languageCode }) => languageCode),
};
