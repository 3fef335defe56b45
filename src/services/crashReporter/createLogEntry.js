const MAX_FRAME_COUNT = 12;
/** A constant such as `ERR_NO_PERMISSION`. Anything else could hold a name or a number. */
const IDENTIFIER_PATTERN = /^[A-Za-z_]{1,64}$/;
/** Captures `render` and `1:52` from `at render (address at /app/index.bundle:1:52)`. */
const FRAME_PATTERN = /^\s+at (.+?) \(.*:(\d+:\d+)\)$/;

function getIdentifier(value) {
  return typeof value === "string" && IDENTIFIER_PATTERN.test(value) ? value : null;
}

function listStackFrames({ stack = "", message }) {
  // A stack begins with the message, whose lines can resemble frames.
  return stack
    .replace(message, "")
    .split("\n")
    .map((line) => line.match(FRAME_PATTERN))
    .filter(Boolean)
    .slice(0, MAX_FRAME_COUNT)
    .map(([, functionName, position]) => `${functionName} (${position})`);
}

/** Leaves out the message, which can quote a contact's name or number. */
export function createLogEntry(error, instant) {
  const time = instant.toISOString();
  if (!(error instanceof Error)) {
    return { time, errorType: typeof error, code: null, stackFrames: [] };
  }
  return {
    time,
    errorType: getIdentifier(error.name) ?? "Error",
    code: getIdentifier(error.code),
    stackFrames: listStackFrames(error),
  };
}
