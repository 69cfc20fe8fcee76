/** The app has no deep links. A link opens it on the Dashboard, or leaves it where it was. */
export function redirectSystemPath({ initial }: { path: string; initial: boolean }): string | null {
  return initial ? "/" : null;
}
