import { PRODUCTS } from '@luumo/contract/products/catalogue';
import { TRADE_UNITS } from '@luumo/contract/units';
import { getProductRoles, parseTitle } from '@luumo/server/modules/catalogue/subjects';
import { expect, test } from 'vitest';

const productIds = new Set(PRODUCTS.map(({ id }) => id));

test('product ids are unique', () => {
  expect(productIds.size).toBe(PRODUCTS.length);
});

test('every parent is a product', () => {
  expect(PRODUCTS.filter(({ parentId }) => parentId && !productIds.has(parentId))).toEqual([]);
});

test('every unit is a trade unit', () => {
  expect(PRODUCTS.filter(({ unit }) => !TRADE_UNITS.some(({ id }) => id === unit))).toEqual([]);
});

test('every name stands for its own product', () => {
  const conflictingNames = PRODUCTS.flatMap((product) =>
    Object.values(product.names)
      .flat()
      .filter((name) => getProductRoles(parseTitle(name)).subjects[0] !== product),
  );
  expect(conflictingNames).toEqual([]);
});
