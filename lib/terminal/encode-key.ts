export interface Modifiers {
  ctrl: boolean;
  alt: boolean;
}

const ESC = "\x1b";

const CHARACTER_KEYS: Record<string, string> = { Esc: ESC, Tab: "\t" };

/** The final byte of each key that follows application cursor mode. */
const CURSOR_KEYS: Record<string, string> = {
  Up: "A",
  Down: "B",
  Right: "C",
  Left: "D",
  Home: "H",
  End: "F",
};

const SS3_FUNCTION_KEYS: Record<string, string> = { F1: "P", F2: "Q", F3: "R", F4: "S" };

/** The parameter of each key that is sent as `CSI n ~`. */
const TILDE_KEYS: Record<string, number> = {
  Ins: 2,
  Del: 3,
  PgUp: 5,
  PgDn: 6,
  F5: 15,
  F6: 17,
  F7: 18,
  F8: 19,
  F9: 20,
  F10: 21,
  F11: 23,
  F12: 24,
};

const CONTROL_ALIASES: Record<string, string> = {
  "/": "\x1f",
  "-": "\x1f",
  "?": "\x7f",
  "\x7f": "\b",
};

function getControlCharacter(character: string): string {
  if (/[ @-~]/.test(character)) return String.fromCharCode(character.charCodeAt(0) & 0x1f);
  return CONTROL_ALIASES[character] ?? character;
}

/** Returns what xterm sends for `key`, which is one character or a name such as `Up` or `F5`. */
export function encodeKey(
  key: string,
  { ctrl, alt }: Modifiers,
  isApplicationCursorMode = false
): string {
  const modifierParameter = ctrl || alt ? `;${1 + 2 * Number(alt) + 4 * Number(ctrl)}` : "";
  if (key in TILDE_KEYS) return `${ESC}[${TILDE_KEYS[key]}${modifierParameter}~`;

  const finalByte = CURSOR_KEYS[key] ?? SS3_FUNCTION_KEYS[key];
  if (finalByte && modifierParameter) return `${ESC}[1${modifierParameter}${finalByte}`;
  if (finalByte) {
    const usesSs3 = isApplicationCursorMode || key in SS3_FUNCTION_KEYS;
    return `${ESC}${usesSs3 ? "O" : "["}${finalByte}`;
  }

  const character = CHARACTER_KEYS[key] ?? key;
  return `${alt ? ESC : ""}${ctrl ? getControlCharacter(character) : character}`;
}
