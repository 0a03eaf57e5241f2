/** Runs `openPicker` and answers the file picker that it opens with a file that contains `text`. */
export async function chooseFile(page, openPicker, text) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  await fileChooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(text),
  });
}
