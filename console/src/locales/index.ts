import { deepmerge } from '@mui/utils';
import polyglotI18nProvider from 'ra-i18n-polyglot';
import english from 'ra-language-english';
import { useSyncExternalStore } from 'react';
import { resolveBrowserLocale, type I18nProvider } from 'react-admin';
import { en, type Words } from './en';
import { es } from './es';

function providerOf(locale: string, words: Words): I18nProvider {
  const polyglot = polyglotI18nProvider(() => deepmerge(english, words), locale);
  return {
    ...polyglot,
    // A field has the same label in every resource, at any depth.
    translate: (key, options) =>
      polyglot.translate(key.replace(/^resources\.\w+\.fields\.(\w+\.)*/, 'fields.'), options),
  };
}

/** One for each language, since react-admin's own switch draws the page anew and drops what was typed. */
export const i18nProviders = { en: providerOf('en', en), es: providerOf('es', es) };

const STORAGE_KEY = 'console-language';
const listeners = new Set<() => void>();

export const currentLanguage = () =>
  (localStorage.getItem(STORAGE_KEY) ?? resolveBrowserLocale()) === 'en' ? 'en' : 'es';

export function setLanguage(language: keyof typeof i18nProviders) {
  localStorage.setItem(STORAGE_KEY, language);
  for (const listener of listeners) listener();
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useLanguage = () => useSyncExternalStore(subscribe, currentLanguage);
