/** Presses the button named `buttonName`, and gives its file chooser a file with `content`. */
async function chooseFile(page, buttonName, { name, content }) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    page.getByRole("button", { name: buttonName, exact: true }).click(),
  ]);
  await fileChooser.setFiles({ name, mimeType: "text/plain", buffer: Buffer.from(content) });
}

module.exports = { chooseFile };
