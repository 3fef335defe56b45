import { createContext, useContext, useMemo } from "react";

import { getStrings } from "../i18n/strings";

const I18nContext = createContext(null);

/** Returns the active `language` ("el" or "en") and its `strings`. */
export function useI18n() {
  return useContext(I18nContext);
}

export default function I18nProvider({ language, children }) {
  const i18n = useMemo(() => ({ language, strings: getStrings(language) }), [language]);
  return <I18nContext value={i18n}>{children}</I18nContext>;
}
