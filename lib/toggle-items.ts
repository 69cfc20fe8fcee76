/** Returns `selection` without `items` when it holds all of them, and with all of them otherwise. */
export function toggleItems<Item>(selection: Iterable<Item>, items: Item[]): Set<Item> {
  const result = new Set(selection);
  const areAllSelected = items.every((item) => result.has(item));

  for (const item of items) {
    if (areAllSelected) result.delete(item);
    else result.add(item);
  }
  return result;
}
