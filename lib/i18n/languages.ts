export const LANGUAGES = ["en", "zh-Hans", "zh-Hant", "fr", "it", "es", "de"] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each language's name in that language, so that a reader finds it under any current one. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  "zh-Hans": "简体中文",
  "zh-Hant": "繁體中文",
  fr: "Français",
  it: "Italiano",
  es: "Español",
  de: "Deutsch",
};

const TRADITIONAL_CHINESE_PATTERN = /^zh-(hant|tw|hk|mo)\b/i;

function matchLanguage(languageTag: string): Language | undefined {
  if (TRADITIONAL_CHINESE_PATTERN.test(languageTag)) return "zh-Hant";

  const [primarySubtag] = languageTag.toLowerCase().split("-");
  if (primarySubtag === "zh") return "zh-Hans";
  return LANGUAGES.find((language) => language === primarySubtag);
}

/** Returns the first supported language among the device's BCP 47 tags, or English. */
export function selectLanguage(languageTags: string[]): Language {
  return languageTags.map(matchLanguage).find(Boolean) ?? "en";
}
