import { RejectedFileError } from "../fileText";

/** These limits refuse a file of junk before any row is parsed. */
const MAX_LINE_COUNT = 100_000;
const MAX_CONTENT_LINE_COUNT = 10_000;
const MAX_LINE_LENGTH = 100_000;

// Python's csv module on Windows can end a line with CR CR LF.
const LINE_END_PATTERN = /\r{0,2}\n|\r/;
const CONTENT_PATTERN = /[^\s,;|"\p{Cc}\p{Cf}]/u;

/** Returns whether `text` has more than spaces, delimiters and quotes. */
export function hasContent(text) {
  return CONTENT_PATTERN.test(text);
}

export function splitLines(text) {
  const lines = text.split(LINE_END_PATTERN, MAX_LINE_COUNT + 1);
  if (lines.length > MAX_LINE_COUNT || lines.filter(hasContent).length > MAX_CONTENT_LINE_COUNT) {
    throw new RejectedFileError(
      "tooManyRows",
      `file must have at most ${MAX_LINE_COUNT} lines, ${MAX_CONTENT_LINE_COUNT} with content`,
    );
  }
  if (lines.some((line) => line.length > MAX_LINE_LENGTH)) {
    throw new RejectedFileError(
      "lineTooLong",
      `Not a birthday file: line length must be at most ${MAX_LINE_LENGTH}`,
    );
  }
  if (!hasContent(text)) {
    throw new RejectedFileError("empty", "Not a birthday file: file is empty");
  }
  return lines;
}
