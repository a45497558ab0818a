import { expect, type Page } from '@playwright/test';

export function getListingTiles(page: Page) {
  return page.getByRole('link', { name: /FCFA\s\// });
}

/** A virtualised list reuses its elements, so their order is read from their positions. */
export async function expectListingOrder(page: Page, expectedTitles: string[]) {
  const getTileTexts = () =>
    getListingTiles(page).evaluateAll((tiles) =>
      tiles
        .map((tile) => ({ text: tile.textContent, box: tile.getBoundingClientRect() }))
        .sort((first, second) => first.box.top - second.box.top || first.box.left - second.box.left)
        .map(({ text }) => text),
    );
  await expect
    .poll(getTileTexts)
    .toEqual(expectedTitles.map((title) => expect.stringContaining(title)));
}
