/** In `ls` order. `specialBit` is setuid, setgid or the sticky bit. */
export const PERMISSION_CLASSES = [
  { name: "owner", shift: 6, specialBit: 0o4000, specialLetter: "s" },
  { name: "group", shift: 3, specialBit: 0o2000, specialLetter: "s" },
  { name: "others", shift: 0, specialBit: 0o1000, specialLetter: "t" },
] as const;

export const PERMISSION_BITS = { read: 4, write: 2, execute: 1 };

/** "rwxr-xr-x". */
export function formatSymbolicMode(mode: number): string {
  return PERMISSION_CLASSES.map(({ shift, specialBit, specialLetter }) => {
    const bits = mode >> shift;
    const [setLetter, unsetLetter] =
      mode & specialBit ? [specialLetter, specialLetter.toUpperCase()] : ["x", "-"];
    return [
      bits & PERMISSION_BITS.read ? "r" : "-",
      bits & PERMISSION_BITS.write ? "w" : "-",
      bits & PERMISSION_BITS.execute ? setLetter : unsetLetter,
    ].join("");
  }).join("");
}

/** "644" or "2775". */
export function formatOctalMode(mode: number): string {
  return mode.toString(8).padStart(3, "0");
}

/** Returns null unless `text` is three or four octal digits. */
export function parseOctalMode(text: string): number | null {
  return /^[0-7]{3,4}$/.test(text) ? parseInt(text, 8) : null;
}
