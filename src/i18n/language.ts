// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import i18next from 'i18next';
import { useEffect, useState } from 'react';
import { initReactI18next } from 'react-i18next';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { openJsonStorage } from '../offline/jsonStorage';
import { useServices } from '../services/ServicesContext';
import * as en from './en';
import * as es from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];
export type LanguagePreference = Language | 'device';

const PREFERENCE_STORAGE_KEY = 'language';
const deviceStorage = openJsonStorage('device-v1');

void i18next.use(initReactI18next).init({
  resources: { en: { translation: { ...en } }, es: { translation: { ...es } } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React renders every value as text.
  interpolation: { escapeValue: false },
});

export const useLanguagePreference = create<LanguagePreference>(() => 'device');

export async function setLanguagePreference(preference: LanguagePreference): Promise<void> {
  useLanguagePreference.setState(preference);
  await deviceStorage.write(PREFERENCE_STORAGE_KEY, preference);
}

function findSupportedLanguage(languageTag: string): Language {
  return LANGUAGES.find(language => language === languageTag.split('-')[0]) ?? 'en';
}

export function getCurrentLanguage(): Language {
  return findSupportedLanguage(i18next.language);
}

/** Keeps the app in the preferred language. Returns false until the stored preference is read. */
export function useLanguageSync(): boolean {
  const { getDeviceLocale } = useServices();
  const preference = useLanguagePreference();
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    deviceStorage
      .read<LanguagePreference>(PREFERENCE_STORAGE_KEY)
      .then((storedPreference = 'device') => useLanguagePreference.setState(storedPreference))
      .finally(() => setIsLoaded(true));
  }, []);

  useEffect(() => {
    const applyLanguage = (): void => {
      const languageTag = preference === 'device' ? getDeviceLocale().languageTag : preference;
      const language = findSupportedLanguage(languageTag);
      if (language !== i18next.language) void i18next.changeLanguage(language);
    };
    applyLanguage();
    // Android keeps the app running when the device's language changes.
    const subscription = AppState.addEventListener('change', applyLanguage);
    return () => subscription.remove();
  }, [getDeviceLocale, preference]);

  return isLoaded;
}
