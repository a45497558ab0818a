import { getNameTokens, LEXICON_ENTRIES, type LexiconEntry } from './lexicon';
import { isParticiple, type Token } from './tokens';

const MIN_CORRECTED_LENGTH = 4;
/** From this length, a correction may change the first letter or make two edits. */
const LONG_WORD_LENGTH = 6;

function getWords(entries: LexiconEntry[]): Token[] {
  return entries.flatMap(({ name }) => getNameTokens(name));
}

function collapseDoubleLetters(word: string): string {
  return word.replace(/(\p{L})\1+/gu, '$1');
}

/** Returns `word` and each form of it with one letter removed. */
function getDeletions(word: string): string[] {
  return [word, ...Array.from(word, (_, index) => word.slice(0, index) + word.slice(index + 1))];
}

const knownStems = new Set(getWords(LEXICON_ENTRIES).map(({ stem }) => stem));

const productWordsByCollapsedStem = new Map(
  getWords(LEXICON_ENTRIES.filter(({ meaning }) => meaning.type === 'product'))
    .toReversed()
    .map((word) => [collapseDoubleLetters(word.stem), word]),
);

// A symmetric-delete index: words one edit apart share a key, so no search scans the lexicon.
const wordsByDeletion = new Map<string, Token[]>();
for (const word of getWords(LEXICON_ENTRIES)) {
  for (const deletion of getDeletions(word.folded)) {
    const words = wordsByDeletion.get(deletion) ?? [];
    if (!words.some(({ stem }) => stem === word.stem)) words.push(word);
    wordsByDeletion.set(deletion, words);
  }
}

/** Repairs doubled and undoubled letters ("carrote"), which is safe enough for listings too. */
export function normalizeSpelling(token: Token): Token {
  // "Pelé" is no "pelle", and "pressée" no "presse".
  if (knownStems.has(token.stem) || isParticiple(token) || token.stem.endsWith('ee')) return token;
  const collapsedStem = collapseDoubleLetters(token.stem);
  if (collapsedStem.length < MIN_CORRECTED_LENGTH) return token;
  return productWordsByCollapsedStem.get(collapsedStem) ?? token;
}

/** `typed` and `known` must share a deletion. */
function isOneEditApart(typed: string, known: string): boolean {
  if (typed.length !== known.length) return true;
  const differenceCount = [...typed].filter((letter, index) => letter !== known[index]).length;
  const hasSameLetters = [...typed].sort().join('') === [...known].sort().join('');
  return differenceCount === 1 || (differenceCount === 2 && hasSameLetters);
}

function isPlausibleTypo(typed: string, known: string): boolean {
  const hasSameInitial = typed[0] === known[0];
  return typed.length >= LONG_WORD_LENGTH
    ? hasSameInitial || isOneEditApart(typed, known)
    : hasSameInitial && isOneEditApart(typed, known);
}

/** Returns the lexicon's words of which `token` may be a mistyping. */
export function findCorrections(token: Token): Token[] {
  if (knownStems.has(token.stem) || token.folded.length < MIN_CORRECTED_LENGTH) return [];
  const corrections = [...new Set([token.folded, token.stem])].flatMap((typed) =>
    getDeletions(typed)
      .flatMap((deletion) => wordsByDeletion.get(deletion) ?? [])
      .filter(({ folded }) => isPlausibleTypo(typed, folded)),
  );
  // A surplus final letter is the likeliest typo: "décortiquer" for "décortiqué".
  const isLikeliest = ({ folded }: Token): boolean => folded === token.folded.slice(0, -1);
  return [...new Set([...corrections.filter(isLikeliest), ...corrections])];
}
