import { useLayoutEffect } from "react";

import { useServices } from "../../shared/providers/ServicesProvider";
import { useSettings } from "../../shared/settings/settingsQueries";

/** Placed before the error boundary, so that the setting applies to an error in the first render. */
export default function CrashReporterSync() {
  const { crashReporter } = useServices();
  const { crashReports } = useSettings();
  useLayoutEffect(() => crashReporter.setEnabled(crashReports), [crashReporter, crashReports]);
  return null;
}
