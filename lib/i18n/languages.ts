export const LANGUAGES = ["en", "zh-Hans", "zh-Hant", "fr", "it", "es", "de"] as const;

export type Language = (typeof LANGUAGES)[number];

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
