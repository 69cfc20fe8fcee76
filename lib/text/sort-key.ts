const NUMBER_WIDTH = 20;

/**
 * Returns a key that orders names under `<`: without case or accents, and with numbers by value.
 * `Intl.Collator` would call into the platform for each comparison on Hermes.
 */
export function buildSortKey(name: string): string {
  const isAscii = /^[ -~]*$/.test(name);
  const baseLetters = isAscii ? name : name.normalize("NFD").replace(/[\u0300-\u036f]/g, "");
  return baseLetters.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, "0"));
}

/** Returns a sorted copy. Items with equal names keep their order. */
export function sortByName<Item>(items: Item[], getName: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, key: buildSortKey(getName(item)) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ item }) => item);
}
