import type { Localized } from '@luumo/contract/common';

/** Both languages sit side by side, so a missing translation is a type error. */
export type MessageTable<Key extends string = string> = Record<Key, Localized<string>>;
