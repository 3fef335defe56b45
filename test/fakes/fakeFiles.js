function createFile({ name, mimeType, text }) {
  if (![name, mimeType, text].every((value) => typeof value === "string")) {
    throw new TypeError("name, mimeType and text must be strings");
  }
  if (!/^[\w-]+\.\w+$/.test(name)) {
    throw new RangeError(`name must be a portable file name, received "${name}"`);
  }
  return { name, mimeType, bytes: new TextEncoder().encode(text) };
}

/**
 * The user picks the `{ name, bytes }` of `setFileToPick`, or cancels without one. With
 * `saveResult: "cancelled"` the user closes the directory picker. `chooseFile()` replaces the
 * picker, and `onFileOutput(file)` receives each saved or shared file.
 */
export function createFakeFiles({ platform, saveResult, chooseFile, onFileOutput, onActivity }) {
  const savedFiles = [];
  const sharedFiles = [];
  let fileToPick = null;
  return {
    asyncMethods: {
      async pickFile(maxByteCount) {
        if (!Number.isInteger(maxByteCount)) {
          throw new TypeError(`maxByteCount must be an integer, received ${maxByteCount}`);
        }
        const file = chooseFile ? await chooseFile() : fileToPick;
        return (
          file && { name: file.name, bytes: file.bytes.length > maxByteCount ? null : file.bytes }
        );
      },
      saveFile(content) {
        const file = createFile(content);
        if (saveResult === "cancelled") {
          return { isCancelled: true };
        }
        if (savedFiles.some(({ name }) => name === file.name)) {
          if (platform === "ios") {
            throw new Error(`file "${file.name}" already exists`);
          }
          file.name = file.name.replace(".", ` (${savedFiles.length}).`);
        }
        savedFiles.push(file);
        onActivity(`Save file: ${file.name}`);
        onFileOutput?.(file);
        return { isCancelled: false };
      },
      shareFile(content) {
        const file = createFile(content);
        sharedFiles.push(file);
        onActivity(`Share file: ${file.name}`);
        onFileOutput?.(file);
      },
    },
    members: {
      getSavedFiles: () => savedFiles,
      getSharedFiles: () => sharedFiles,
      setFileToPick(file) {
        fileToPick = file;
      },
    },
  };
}
