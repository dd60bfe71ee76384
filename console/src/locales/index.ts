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

document.documentElement.lang = polyglot.getLocale();

export const i18nProvider: I18nProvider = {
  ...polyglot,
  changeLocale(locale) {
    document.documentElement.lang = locale;
    return polyglot.changeLocale(locale);
  },
  // A field has the same label in every resource, at any depth.
  translate: (key, options) =>
    polyglot.translate(key.replace(/^resources\.\w+\.fields\.(\w+\.)*/, 'fields.'), {
      // The user menu's spoken name must contain the name that it shows.
      username: sessionStorage.getItem('username'),
      ...options,
    }),
};
