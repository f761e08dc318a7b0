/** Presses the import panel's button and answers the browser's file dialog. */
export async function chooseFiles(page, ...files) {
  const dialog = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose files' }).click();
  const mimeType = 'application/octet-stream';
  await (
    await dialog
  ).setFiles(files.map(({ name, bytes }) => ({ name, mimeType, buffer: Buffer.from(bytes) })));
}
