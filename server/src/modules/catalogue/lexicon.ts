import { PRODUCTS, type Product } from '@luumo/contract/products/catalogue';
import { REGION_NAMES, REGIONS } from '@luumo/contract/regions';
import { TOWNS } from '@luumo/contract/towns';
import { TRADE_UNITS } from '@luumo/contract/units';

import { createToken, tokenize, type Token } from './tokens';
import {
  CURRENCY_WORDS,
  FILLER_WORDS,
  LINKING_WORDS,
  QUALIFIERS,
  TOWN_NICKNAMES,
} from './vocabulary';

export type Meaning =
  | { type: 'product'; product: Product }
  | { type: 'qualifier' | 'town' | 'region' | 'unit'; id: string }
  | { type: 'filler' };

export interface LexiconEntry {
  name: string;
  meaning: Meaning;
}

/** A trie node. The path from the root spells a name in stems, without its linking words. */
export interface LexiconNode {
  word: string;
  entry?: LexiconEntry;
  children: Map<string, LexiconNode>;
}

const MIN_NAME_PART_LENGTH = 3;

const linkingWords = new Set(LINKING_WORDS.map((word) => createToken(word).folded));

export function isLinkingWord(token: Token): boolean {
  return linkingWords.has(token.folded);
}

export function getNameTokens(name: string): Token[] {
  return tokenize(name).filter((token) => !isLinkingWord(token));
}

function createEntries(names: readonly string[], meaning: Meaning): LexiconEntry[] {
  return names.map((name) => ({ name, meaning }));
}

/** When two entries share a name, the earlier one wins. */
export const LEXICON_ENTRIES: LexiconEntry[] = [
  ...PRODUCTS.map((product) =>
    createEntries(Object.values(product.names).flat(), { type: 'product', product }),
  ),
  ...QUALIFIERS.map((names) => createEntries(names, { type: 'qualifier', id: String(names[0]) })),
  ...TOWNS.map(({ name }) =>
    createEntries([name, ...(TOWN_NICKNAMES[name] ?? [])], { type: 'town', id: name }),
  ),
  ...REGIONS.map((id) => createEntries(Object.values(REGION_NAMES[id]), { type: 'region', id })),
  ...TRADE_UNITS.map(({ id, fr, en, aliases = [] }) =>
    createEntries([...fr, ...en, ...aliases], { type: 'unit', id }),
  ),
  createEntries(CURRENCY_WORDS, { type: 'unit', id: 'xaf' }),
  createEntries(FILLER_WORDS, { type: 'filler' }),
].flat();

function buildTrie(): LexiconNode {
  const root: LexiconNode = { word: '', children: new Map() };
  for (const entry of LEXICON_ENTRIES) {
    let node = root;
    for (const { stem, folded } of getNameTokens(entry.name)) {
      const child: LexiconNode = node.children.get(stem) ?? { word: folded, children: new Map() };
      node.children.set(stem, child);
      node = child;
    }
    node.entry ??= entry;
  }
  return root;
}

export const LEXICON_ROOT = buildTrie();

/** Names typed without their spaces, such as "njamanjama". */
const entriesByJoinedName = new Map(
  LEXICON_ENTRIES.toReversed().map((entry) => [createToken(entry.name).stem, entry]),
);

function isQualifier({ stem }: Token): boolean {
  return LEXICON_ROOT.children.get(stem)?.entry?.meaning.type === 'qualifier';
}

interface NameMatch {
  meaning: Meaning;
  /** The number of tokens that the name takes. */
  length: number;
}

/** Matches a product name typed with a surplus space ("egg plant"), or any name without its own. */
function matchMisspacedName([first, second]: Token[]): NameMatch | undefined {
  if (!first) return undefined;
  if (second && Math.min(first.folded.length, second.folded.length) >= MIN_NAME_PART_LENGTH) {
    const splitEntry = entriesByJoinedName.get(first.folded + second.stem);
    if (splitEntry?.meaning.type === 'product') return { meaning: splitEntry.meaning, length: 2 };
  }
  const joinedEntry = entriesByJoinedName.get(first.stem);
  return joinedEntry && { meaning: joinedEntry.meaning, length: 1 };
}

/** Finds the longest name at `startIndex`, passing over linking words and qualifiers inside it. */
export function matchName(tokens: Token[], startIndex: number): NameMatch | undefined {
  let match = matchMisspacedName(tokens.slice(startIndex, startIndex + 2));
  let node = LEXICON_ROOT;
  for (const [offset, token] of tokens.slice(startIndex).entries()) {
    const child = node.children.get(token.stem);
    if (child) {
      node = child;
      if (child.entry && offset + 1 >= (match?.length ?? 0))
        match = { meaning: child.entry.meaning, length: offset + 1 };
    } else if (offset === 0 || !(isLinkingWord(token) || isQualifier(token))) {
      break;
    }
  }
  return match;
}
