/** Returns true when each word of `query` occurs in one of `fields`, in any letter case. */
export function matchesQuery(query: string, fields: string[]): boolean {
  const searchText = fields.join("\n").toLowerCase();
  return query
    .toLowerCase()
    .split(/\s+/)
    .every((word) => searchText.includes(word));
}
