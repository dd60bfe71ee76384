import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { AppState, Platform } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { type Language, LANGUAGES, type Messages, messagesIn } from '@/locales';
import { deviceStorage } from './storage';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}

export type LanguageChoice = Language | 'device';

export const useLanguageChoice = create<{ choice: LanguageChoice }>()(
  persist((): { choice: LanguageChoice } => ({ choice: 'device' }), {
    name: 'language',
    storage: createJSONStorage(() => deviceStorage),
  }),
);

export const chooseLanguage = (choice: LanguageChoice) => void useLanguageChoice.setState({ choice });

function wantedLanguage(): Language {
  const { choice } = useLanguageChoice.getState();
  if (choice !== 'device') return choice;
  const spoken = getLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((known) => known === languageCode),
  );
  return spoken[0] ?? 'en';
}

// Hermes has no Intl.PluralRules. i18next then picks "one" or "other", which is all that these languages need.
export const i18n = createInstance();
void i18n.use(initReactI18next).init({
  lng: wantedLanguage(),
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [language, { translation: messagesIn(language) }]),
  ),
  initAsync: false,
  interpolation: { escapeValue: false },
});

function applyLanguage() {
  const language = wantedLanguage();
  if (language !== i18n.language) void i18n.changeLanguage(language);
  if (Platform.OS === 'web') document.documentElement.lang = language;
}

applyLanguage();
useLanguageChoice.subscribe(applyLanguage);
// Android keeps an app running while the device's language is changed.
AppState.addEventListener('change', applyLanguage);

export const useLanguage = () => useTranslation(undefined, { i18n }).i18n.language as Language;
