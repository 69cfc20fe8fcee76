import { LANGUAGES } from "~/lib/i18n/languages";
import { TRANSLATIONS } from "~/lib/i18n/translations";

const PLURAL_SUFFIX_PATTERN = /_(one|many|other)$/;

function flattenMessages(messages, prefix = "") {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`)
  );
}

function getPlaceholdersByKey(language) {
  return Object.fromEntries(
    flattenMessages(TRANSLATIONS[language])
      .filter(([key]) => !/_(one|many)$/.test(key))
      .map(([key, text]) => [key, [...new Set(text.match(/{{\w+}}/g))].sort()])
  );
}

describe.each(LANGUAGES)("%s", (language) => {
  it("has the keys and placeholders of English", () => {
    expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey("en"));
  });

  it("has each plural form of the language", () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const pluralKeys = flattenMessages(TRANSLATIONS[language])
      .map(([key]) => key)
      .filter((key) => PLURAL_SUFFIX_PATTERN.test(key));

    const expectedKeys = pluralKeys.flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`))
    );
    expect(new Set(pluralKeys)).toEqual(new Set(expectedKeys));
  });
});
