/** A fatal error ends the process, so the default handler runs after the log is written. */
export function reportUncaughtErrors(crashReporter) {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler(async (error, isFatal) => {
    await crashReporter.report(error);
    defaultHandler(error, isFatal);
  });
}
