import { useQuery } from "@tanstack/react-query";

import { resolveLanguage } from "../../shared/i18n/strings";
import { useServices } from "../../shared/providers/ServicesProvider";
import { useSettings } from "../../shared/settings/settingsQueries";

export function useLanguage() {
  const { locale } = useServices();
  const settings = useSettings();
  const { data: deviceLanguageCodes } = useQuery({
    queryKey: ["deviceLanguageCodes"],
    queryFn: () => locale.listLanguageCodes(),
    initialData: () => locale.listLanguageCodes(),
  });
  return resolveLanguage(settings.language, deviceLanguageCodes);
}
