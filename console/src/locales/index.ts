import { deepmerge } from '@mui/utils';
import polyglotI18nProvider from 'ra-i18n-polyglot';
import english from 'ra-language-english';
import { resolveBrowserLocale, type I18nProvider } from 'react-admin';
import { en } from './en';
import { es } from './es';

const polyglot = polyglotI18nProvider(
  (locale) => deepmerge(english, locale === 'en' ? en : es),
  resolveBrowserLocale() === 'en' ? 'en' : 'es',
  [
    { locale: 'es', name: 'Español' },
    { locale: 'en', name: 'English' },
  ],
);

export const i18nProvider: I18nProvider = {
  ...polyglot,
  // A field has the same label in every resource, at any depth.
  translate: (key, options) =>
    polyglot.translate(key.replace(/^resources\.\w+\.fields\.(\w+\.)*/, 'fields.'), options),
};
