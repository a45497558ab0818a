import type { Localized } from '../common';
import { BIOENERGY } from './bioenergy';
import { EQUIPMENT } from './equipment';
import { FRUITS_VEGETABLES } from './fruitsVegetables';
import { GRAINS } from './grains';
import { INPUTS } from './inputs';
import { LIVESTOCK } from './livestock';
import { OTHER } from './other';
import type { ProductGroup } from './productRow';

export interface Product {
  id: string;
  categoryId: string;
  /** Id of the trade unit in which the product is usually sold. */
  unit: string;
  names: Localized<string[]> & { local: string[] };
  parentId: string | undefined;
  isDerived: boolean;
}

const GROUPS_BY_CATEGORY: Record<string, readonly ProductGroup[]> = {
  fruits_vegetables: FRUITS_VEGETABLES,
  grains: GRAINS,
  livestock: LIVESTOCK,
  other: OTHER,
  inputs: INPUTS,
  equipment: EQUIPMENT,
  bioenergy: BIOENERGY,
};

/**
 * Products traded in Cameroon. All entries are model-labelled. Only the server imports this list,
 * and it reindexes existing listings when the list changes.
 */
export const PRODUCTS: readonly Product[] = Object.entries(GROUPS_BY_CATEGORY).flatMap(
  ([categoryId, groups]) =>
    groups.flatMap(({ parentId, isDerived = false, rows }) =>
      rows.map(([id, unit, frenchNames, englishNames, localNames]) => ({
        id,
        categoryId,
        unit,
        names: {
          fr: frenchNames.split('|'),
          en: englishNames.split('|'),
          local: localNames?.split('|') ?? [],
        },
        parentId,
        isDerived,
      })),
    ),
);
