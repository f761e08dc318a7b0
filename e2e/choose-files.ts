/** Presses a button and answers the browser's file dialog. */
export async function chooseFilesWith(page, buttonName, files) {
  const [dialog] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  const mimeType = 'application/octet-stream';
  await dialog.setFiles(files.map(({ name, bytes }) => ({ name, mimeType, buffer: Buffer.from(bytes) })));
}

export const chooseFiles = (page, ...files) => chooseFilesWith(page, 'Choose files', files);

/** Drops a text file on the page. */
export async function dropFile(page, file) {
  const dataTransfer = await page.evaluateHandle(({ name, bytes }) => {
    const transfer = new DataTransfer();
    transfer.items.add(new File([bytes], name));
    return transfer;
  }, file);
  await page.dispatchEvent('body', 'drop', { dataTransfer });
}
