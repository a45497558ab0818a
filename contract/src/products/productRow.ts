/**
 * One catalogue entry. Names are separated by `|`, and the first French and English names are the
 * displayed ones. Plurals, accents and linking words need no variants.
 */
export type ProductRow = readonly [
  id: string,
  unit: string,
  frenchNames: string,
  englishNames: string,
  localNames?: string,
];

export interface ProductGroup {
  /** The general product of which every row is a kind. Searching for it finds the rows too. */
  parentId?: string;
  /** The rows are made from other products, which a title may name first: "goat milk". */
  isDerived?: boolean;
  rows: readonly ProductRow[];
}
