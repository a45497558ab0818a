/** Holds column names and the keys of JSON that the server itself builds, so it stays small. */
const camelCaseNames = new Map<string, string>();

export function convertToCamelCase(name: string): string {
  let camelCaseName = camelCaseNames.get(name);
  if (camelCaseName === undefined) {
    camelCaseName = name.replace(/_(.)/g, (_match, letter: string) => letter.toUpperCase());
    camelCaseNames.set(name, camelCaseName);
  }
  return camelCaseName;
}

/** Renames the keys inside a JSON column, as CamelCasePlugin does. */
export function convertKeys(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return value.map(convertKeys);
  const converted: Record<string, unknown> = {};
  for (const [key, item] of Object.entries(value)) {
    converted[convertToCamelCase(key)] = convertKeys(item);
  }
  return converted;
}
