import { PRODUCTS, type Product } from '@luumo/contract/products/catalogue';

import { matchName } from './lexicon';
import { isContentWord } from './phrases';
import { isKindOf } from './products';
import { tokenize, type Token } from './tokens';

function findNamedProduct(tokens: Token[]): Product | undefined {
  const match = matchName(tokens, 0);
  return match?.length === tokens.length && match.meaning.type === 'product'
    ? match.meaning.product
    : undefined;
}

/** Splits a name such as "maize seed" into its general product and its complement. */
function getCompoundKeys(product: Product, name: string): string[] {
  const tokens = tokenize(name).filter(isContentWord);
  return tokens.flatMap((_token, index) => {
    const first = findNamedProduct(tokens.slice(0, index));
    const second = findNamedProduct(tokens.slice(index));
    if (!first || !second) return [];
    if (isKindOf(product, first)) return [`${first.id} ${second.id}`];
    return isKindOf(product, second) ? [`${second.id} ${first.id}`] : [];
  });
}

const compoundsByKey = new Map(
  PRODUCTS.flatMap((product) =>
    Object.values(product.names)
      .flat()
      .flatMap((name) => getCompoundKeys(product, name))
      .map((key) => [key, product] as const),
  ),
);

/** One catalogue name, "maize seed", thereby covers "corn seeds" and "semence CMS de maïs" too. */
export function findCompound(generalId: string, complementId: string): Product | undefined {
  return compoundsByKey.get(`${generalId} ${complementId}`);
}
