import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** The codes with which Android and iOS reject when the user closes the directory picker. */
const CANCELLATION_CODES = ["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"];

async function pickDirectory() {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (CANCELLATION_CODES.includes(error.code)) {
      return null;
    }
    throw error;
  }
}

/** Writes bytes, so that no native string conversion can drop a BOM. */
function writeText(file, text) {
  try {
    file.write(new TextEncoder().encode(text));
  } catch (error) {
    // A partial file would pass for a complete one.
    file.delete();
    throw error;
  }
}

export const files = {
  /** Resolves to `{ name, bytes }`, or null on cancel. Above `maxByteCount`, `bytes` is null. */
  async pickFile(maxByteCount) {
    // Android reports CSV under several MIME types.
    const { canceled, assets } = await getDocumentAsync({
      type: "*/*",
      copyToCacheDirectory: true,
    });
    if (canceled) {
      return null;
    }
    const [{ name, uri }] = assets;
    const cachedCopy = new File(uri);
    try {
      return { name, bytes: cachedCopy.size > maxByteCount ? null : await cachedCopy.bytes() };
    } finally {
      cachedCopy.delete();
    }
  },

  /** Creates the file in a directory that the user picks. Resolves to `{ isCancelled }`. */
  async saveFile({ name, mimeType, text }) {
    const directory = await pickDirectory();
    if (directory) {
      writeText(directory.createFile(name, mimeType), text);
    }
    return { isCancelled: directory === null };
  },

  /** Opens the share sheet. It resolves alike whether the user shares or cancels. */
  async shareFile({ name, mimeType, text }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    writeText(file, text);
    await shareAsync(file.uri, { mimeType });
  },
};
