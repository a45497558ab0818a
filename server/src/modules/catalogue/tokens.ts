import { foldText } from '@luumo/contract/text';

export interface Token {
  /** The word as typed, in lowercase. */
  text: string;
  /** `text` without accents, ligatures and apostrophes. */
  folded: string;
  /** Shared by the singular and the plural. */
  stem: string;
}

const MAX_WORD_LENGTH = 40;

// Matches an elided article ("d" of "d’œuf"), a word, or a mark that separates items or sentences.
const TOKEN_PATTERN =
  /(?:[cdjlmnst]|qu)(?=')|[\p{L}\p{N}][\p{L}\p{M}\p{N}]*(?:'\p{L}+)*|[,/&+.;!?\n]/gu;
// The marks of "20.10.10" and "2,5 kg" end no sentence or item.
const DIGIT_SEPARATOR_PATTERN = /(?<=\d)[.,/](?=\d)/g;
const ATTACHED_UNIT_PATTERN = /\b(\d+)(kgs?|kilos?|l|litres?|sacs?|cv|cc|mm|f|fcfa|frs)\b/g;

/** Singular words whose final s is no plural mark: "maïs" must not become the month "mai". */
const INVARIABLE_WORDS = new Set(['mais', 'pas', 'tas', 'jus', 'des', 'les', 'pres']);

/** Nouns that only an accent separates from a participle: "râpe" is a tool, "râpé" is not. */
const PARTICIPLE_HOMOGRAPHS = new Set([
  'rape',
  'presse',
  'hache',
  'serre',
  'caille',
  'bache',
  'sale',
]);

/** Applied in order. Some rewrite the singular, so that one list serves both languages. */
const PLURAL_RULES: [RegExp, string][] = [
  [/(?<=..[^s\d])s$|(?<=[aeo]u)x$/, ''],
  [/(?<=..(?:o|ch|sh|x))e$/, ''],
  [/(?<=lea|al)ve$/, 'f'],
  [/(?<=..[^aeiou])y$/, 'ie'],
  [/(?<=...)al$/, 'au'],
];

export function isParticiple({ text }: Pick<Token, 'text'>): boolean {
  return /és?$/.test(text);
}

export function createToken(text: string): Token {
  const folded = [...foldText(text).replaceAll(' ', '')].slice(0, MAX_WORD_LENGTH).join('');
  if (INVARIABLE_WORDS.has(folded)) return { text, folded, stem: folded };
  const stem = PLURAL_RULES.reduce((word, rule) => word.replace(...rule), folded);
  const needsFeminineForm = PARTICIPLE_HOMOGRAPHS.has(stem) && isParticiple({ text });
  return { text, folded, stem: needsFeminineForm ? `${stem}e` : stem };
}

/** Splits text into words and punctuation marks. A mark has an empty `folded` and `stem`. */
export function tokenize(text: string): Token[] {
  const normalizedText = text
    .replace(/[’‘`´ʼ]/g, "'")
    .normalize('NFKC')
    .toLowerCase()
    .replace(DIGIT_SEPARATOR_PATTERN, ' ')
    .replace(ATTACHED_UNIT_PATTERN, '$1 $2');
  return (normalizedText.match(TOKEN_PATTERN) ?? []).map(createToken);
}

export function formatTokens(tokens: Token[]): string {
  return tokens
    .map(({ text }) => text)
    .join(' ')
    .replace(/ (?=[,.])/g, '')
    .replace(/(?<=(?:^|\D )[cdjl]) (?=\p{L})/gu, '’');
}
