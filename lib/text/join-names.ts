/** "a, b, +3": the first `maxNameCount` names, and the number of the others. */
export function joinNames(names: string[], maxNameCount: number): string {
  const text = names.slice(0, maxNameCount).join(", ");
  return names.length > maxNameCount ? `${text}, +${names.length - maxNameCount}` : text;
}
