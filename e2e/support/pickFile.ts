import type { AppDriver } from './AppDriver';

/** Taps the button that opens the file picker, and picks a file with the given content. */
export async function pickFile(app: AppDriver, buttonName: string, name: string, buffer: Buffer) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.tap(buttonName);
  await (await fileChooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}
