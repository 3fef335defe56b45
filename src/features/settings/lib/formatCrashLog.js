import { APP_VERSION } from "./appVersion";

export function formatErrorTitle({ errorType, code }) {
  return code ? `${errorType} · ${code}` : errorType;
}

/** Returns the log as plain text for the share sheet. */
export function formatCrashLog(entries) {
  const entryTexts = entries.map((entry) =>
    [`${entry.time} ${formatErrorTitle(entry)}`, ...entry.stackFrames].join("\n  "),
  );
  return [`Rodi ${APP_VERSION}`, ...entryTexts].join("\n\n");
}
