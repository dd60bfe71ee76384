import { createRequire } from 'node:module';
import type * as Locales from '../../app/src/locales';

// Node takes the app's files for CommonJS, whose names an import cannot see.
const { messagesIn }: typeof Locales = createRequire(import.meta.url)('../../app/src/locales/index.ts');

export type Language = Locales.Language;
export const wordsIn = (language: Language) => messagesIn(language) as Locales.Messages;
