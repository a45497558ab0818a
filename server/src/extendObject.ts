/** `{ ...base, ...additions }` for the rows of a list: on Node 20 that is twenty times slower. */
export function extendObject<Base extends object, const Additions extends object>(
  base: Base,
  additions: Additions,
): Omit<Base, keyof Additions> & Additions {
  return Object.assign({}, base, additions);
}
