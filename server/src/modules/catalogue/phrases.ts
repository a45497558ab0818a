import { isLinkingWord, matchName, type Meaning } from './lexicon';
import type { Token } from './tokens';
import { AMBIGUOUS_WORDS, CONJUNCTIONS, PURPOSE_WORDS } from './vocabulary';

type GrammarType = 'link' | 'purpose' | 'conjunction' | 'sentence_end';

/** A run of tokens with one meaning. A `word` is a single token that the lexicon lacks. */
export type Phrase = (Meaning | { type: GrammarType | 'word' }) & { tokens: Token[] };

function getGrammarType(token: Token): GrammarType | undefined {
  if (token.folded === '') return ',/&+'.includes(token.text) ? 'conjunction' : 'sentence_end';
  if (isLinkingWord(token)) return 'link';
  if (PURPOSE_WORDS.includes(token.folded)) return 'purpose';
  return CONJUNCTIONS.includes(token.folded) ? 'conjunction' : undefined;
}

export function isContentWord(token: Token): boolean {
  return getGrammarType(token) === undefined;
}

function splitPhrases(tokens: Token[]): Phrase[] {
  const phrases: Phrase[] = [];
  let nextIndex = 0;
  for (const [index, token] of tokens.entries()) {
    if (index < nextIndex) continue;
    const grammarType = getGrammarType(token);
    const match = grammarType ? undefined : matchName(tokens, index);
    nextIndex = index + (match?.length ?? 1);
    const meaning = match?.meaning ?? { type: grammarType ?? 'word' };
    phrases.push({ ...meaning, tokens: tokens.slice(index, nextIndex) });
  }
  return phrases;
}

function isAmbiguous({ tokens }: Phrase): boolean {
  return tokens.length === 1 && tokens.every(({ text }) => AMBIGUOUS_WORDS.includes(text));
}

/** Tells "vache et son veau" and "petits mais gras" from "son et tourteau" and "soja, mais". */
function isUsedGrammatically(phrase: Phrase, index: number, phrases: Phrase[]): boolean {
  const nextType = phrases[index + 1]?.type;
  const isFollowedByContent = ['product', 'qualifier', 'word', 'filler', 'region'].some(
    (type) => type === nextType,
  );
  if (!isAmbiguous(phrase) || !isFollowedByContent) return false;
  if (phrase.tokens[0]?.text !== 'mais') {
    return phrases.some((other) => other !== phrase && other.type === 'product');
  }
  const previousType = phrases[index - 1]?.type;
  return (
    (previousType === 'qualifier' || previousType === 'word') &&
    phrases.slice(0, index).some(({ type }) => type === 'product')
  );
}

function convertToFiller({ tokens }: Phrase): Phrase {
  return { type: 'filler', tokens };
}

/** Parses a title or a search, where the AMBIGUOUS_WORDS are usually names. */
export function parseShortText(tokens: Token[]): Phrase[] {
  return splitPhrases(tokens).map((phrase, index, phrases) =>
    isUsedGrammatically(phrase, index, phrases) ? convertToFiller(phrase) : phrase,
  );
}

/** Parses a description, where those words are names only with their accent or in a longer one. */
export function parseProse(tokens: Token[]): Phrase[] {
  return splitPhrases(tokens).map((phrase) =>
    isAmbiguous(phrase) ? convertToFiller(phrase) : phrase,
  );
}
