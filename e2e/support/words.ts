import { createRequire } from 'node:module';
import type * as Locales from '../../app/src/locales';

// Node takes the app's files for CommonJS, whose names an import cannot see.
const { messagesIn }: typeof Locales = createRequire(import.meta.url)('../../app/src/locales/index.ts');

export type Language = Locales.Language;
export const wordsIn = (language: Language) => messagesIn(language) as Locales.Messages;

const textsOf = (words: object | string): string[] =>
  typeof words === 'string' ? [words] : Object.values(words).flatMap(textsOf);

/** The messages that the other language words differently. */
export function onlyIn(language: Language) {
  const others = textsOf(wordsIn(language === 'en' ? 'es' : 'en'));
  return textsOf(wordsIn(language)).filter((text) => !others.includes(text));
}
