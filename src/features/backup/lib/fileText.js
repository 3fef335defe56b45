export const MAX_FILE_MEGABYTES = 5;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

/** The refusal of a whole file. docs/file-formats.md lists the codes. */
export class RejectedFileError extends Error {
  constructor(code, message, { column, cause } = {}) {
    super(message, { cause });
    this.name = "RejectedFileError";
    this.code = code;
    this.column = column;
  }
}

/** Returns the text of `bytes` without its BOM. */
export function decodeFile(bytes) {
  if (bytes.byteLength > MAX_FILE_BYTES) {
    throw new RejectedFileError(
      "tooLarge",
      `file size must be at most ${MAX_FILE_MEGABYTES} MB, received ${bytes.byteLength} bytes`,
    );
  }
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new RejectedFileError("notUtf8", "file is not UTF-8; save it as CSV UTF-8", { cause });
  }
}
