import { readFile } from 'node:fs/promises';

/** Clicks `button` and returns the file that it downloads as `{ fileName, buffer }`. */
export async function captureDownload(button) {
  const downloadPromise = button.page().waitForEvent('download');
  await button.click();
  const download = await downloadPromise;
  return { fileName: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}
