import type { Page } from '@playwright/test';

import { createImage } from './listings';
import { pressButton } from './screens';

/** Picks the given files, or one generated photo, in the open "Add a photo" sheet. */
export async function pickFromGallery(page: Page, contents?: Buffer[]) {
  const buffers = contents ?? [await createImage(640, 480).jpeg().toBuffer()];
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^(Choose from the gallery|Choisir dans la galerie)$/);
  await (
    await fileChooser
  ).setFiles(
    buffers.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
}
