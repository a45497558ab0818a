import { isLinkingWord, LEXICON_ROOT, type LexiconEntry, type LexiconNode } from './lexicon';
import type { Token } from './tokens';

export interface Completion extends LexiconEntry {
  /** The number of words of the name that come after the unfinished one. */
  addedWordCount: number;
}

function collectCompletions(node: LexiconNode, addedWordCount: number): Completion[] {
  const longerNames = [...node.children.values()].flatMap((child) =>
    collectCompletions(child, addedWordCount + 1),
  );
  return node.entry ? [{ ...node.entry, addedWordCount }, ...longerNames] : longerNames;
}

function completeName(leadingTokens: Token[], lastToken: Token): Completion[] {
  let node: LexiconNode | undefined = LEXICON_ROOT;
  for (const [index, token] of leadingTokens.entries()) {
    if (index === 0 || !isLinkingWord(token)) node = node?.children.get(token.stem);
  }
  const acceptsAnyWord = leadingTokens.length > 0 && isLinkingWord(lastToken);
  const exactChild = node?.children.get(lastToken.stem);
  return [...(node?.children.values() ?? [])]
    .filter(
      (child) => acceptsAnyWord || child === exactChild || child.word.startsWith(lastToken.folded),
    )
    .flatMap((child) => collectCompletions(child, 0));
}

/** Finds the names that begin with the longest possible ending of `tokens`. */
export function findCompletions(tokens: Token[]): {
  startIndex: number;
  completions: Completion[];
} {
  const lastToken = tokens.at(-1);
  if (lastToken?.folded) {
    for (const startIndex of tokens.keys()) {
      const completions = completeName(tokens.slice(startIndex, -1), lastToken);
      if (completions.length > 0) return { startIndex, completions };
    }
  }
  return { startIndex: tokens.length, completions: [] };
}
