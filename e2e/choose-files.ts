/** Presses the import panel's button and answers the browser's file dialog. */
export async function chooseFiles(page, ...files) {
  const [dialog] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Choose files' }).click(),
  ]);
  const mimeType = 'application/octet-stream';
  await dialog.setFiles(files.map(({ name, bytes }) => ({ name, mimeType, buffer: Buffer.from(bytes) })));
}
