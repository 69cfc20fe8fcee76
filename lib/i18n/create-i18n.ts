// Hermes has no Intl.PluralRules, without which i18next applies the English plural rules.
import "intl-pluralrules";
import { createInstance, type i18n as I18n } from "i18next";
import type { Language } from "./languages";
import { TRANSLATIONS } from "./translations";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof TRANSLATIONS.en };
  }
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: "en",
    initAsync: false,
    resources: Object.fromEntries(
      Object.entries(TRANSLATIONS).map(([code, translation]) => [code, { translation }])
    ),
    // React Native renders text, never HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
