import type { Language, Localized } from './common';
import { foldText } from './text';

type UnitNames = readonly [singular: string, plural: string];

interface TradeUnit extends Localized<UnitNames> {
  id: string;
  aliases?: readonly string[];
}

/** Units used in Cameroon's markets. The translations are model-labelled. */
export const TRADE_UNITS: readonly TradeUnit[] = [
  {
    id: 'kg',
    fr: ['kg', 'kg'],
    en: ['kg', 'kg'],
    aliases: ['kgs', 'kilo', 'kilos', 'kilogramme', 'kilogram'],
  },
  { id: 'bag', fr: ['sac', 'sacs'], en: ['bag', 'bags'], aliases: ['sack', 'sacks'] },
  { id: 'piece', fr: ['pièce', 'pièces'], en: ['piece', 'pieces'], aliases: ['unité', 'unit'] },
  { id: 'crate', fr: ['cageot', 'cageots'], en: ['crate', 'crates'] },
  { id: 'bunch', fr: ['régime', 'régimes'], en: ['bunch', 'bunches'] },
  { id: 'bucket', fr: ['seau', 'seaux'], en: ['bucket', 'buckets'] },
  { id: 'basket', fr: ['panier', 'paniers'], en: ['basket', 'baskets'] },
  { id: 'net', fr: ['filet', 'filets'], en: ['net bag', 'net bags'] },
  { id: 'heap', fr: ['tas', 'tas'], en: ['heap', 'heaps'] },
  { id: 'head', fr: ['tête', 'têtes'], en: ['head', 'head'] },
  { id: 'tray', fr: ['alvéole', 'alvéoles'], en: ['tray', 'trays'] },
  {
    id: 'litre',
    fr: ['litre', 'litres'],
    en: ['litre', 'litres'],
    aliases: ['l', 'liter', 'liters'],
  },
  { id: 'jerrycan', fr: ['bidon', 'bidons'], en: ['jerrycan', 'jerrycans'] },
  { id: 'carton', fr: ['carton', 'cartons'], en: ['carton', 'cartons'] },
  { id: 'basin', fr: ['cuvette', 'cuvettes'], en: ['basin', 'basins'] },
  { id: 'bundle', fr: ['botte', 'bottes'], en: ['bundle', 'bundles'] },
  { id: 'wood_bundle', fr: ['fagot', 'fagots'], en: ['wood bundle', 'wood bundles'] },
  { id: 'cup', fr: ['tasse', 'tasses'], en: ['cup', 'cups'] },
  { id: 'finger', fr: ['doigt', 'doigts'], en: ['finger', 'fingers'] },
  { id: 'tonne', fr: ['tonne', 'tonnes'], en: ['tonne', 'tonnes'], aliases: ['ton', 'tons'] },
];

const unitsByName = new Map(
  TRADE_UNITS.flatMap((unit) =>
    [unit.id, ...unit.fr, ...unit.en, ...(unit.aliases ?? [])].map(
      (name) => [foldText(name), unit] as const,
    ),
  ),
);

export function findTradeUnit(unit: string): TradeUnit | undefined {
  return unitsByName.get(foldText(unit));
}

/** Gives all spellings of one unit (`Sacs`, `bag`) the same key. */
export function getUnitKey(unit: string): string {
  return findTradeUnit(unit)?.id ?? foldText(unit);
}

/** Translates a listed unit. A unit that the seller made up is returned unchanged. */
export function formatUnit(unit: string, language: Language, count = 1): string {
  return findTradeUnit(unit)?.[language][count > 1 ? 1 : 0] ?? unit;
}
