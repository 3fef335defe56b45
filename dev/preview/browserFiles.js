/** Opens the browser's file chooser. Resolves to `{ name, bytes }`, or null on cancel. */
export async function chooseFile() {
  const input = Object.assign(document.createElement("input"), { type: "file" });
  await new Promise((resolve) => {
    input.addEventListener("change", resolve);
    input.addEventListener("cancel", resolve);
    input.click();
  });
  const [file] = input.files;
  return file ? { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) } : null;
}

export function downloadFile({ name, mimeType, bytes }) {
  const url = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement("a"), { href: url, download: name }).click();
  URL.revokeObjectURL(url);
}
