// Explicit ranges instead of \p{…} classes, which Hermes versions and Babel treat differently.
const NON_ASCII_CHARACTER = /[\u0080-\uFFFF]/g;
const INVISIBLE_CHARACTER =
  /[\u00AD\u061C\u180E\u200B-\u200F\u202A-\u202E\u2060-\u2064\u2066-\u206F\uFEFF\uFFF9-\uFFFB]/;
const DASH = /[\u2010-\u2015\u2212\u30FC]/;

/** The code point of the digit zero in each script, from Arabic to Mongolian. */
const ZERO_CODE_POINTS = [
  0x0660, 0x06f0, 0x07c0, 0x0966, 0x09e6, 0x0a66, 0x0ae6, 0x0b66, 0x0be6, 0x0c66, 0x0ce6, 0x0d66,
  0x0de6, 0x0e50, 0x0ed0, 0x0f20, 0x1040, 0x1090, 0x17e0, 0x1810,
];

function foldCharacter(character: string): string {
  if (INVISIBLE_CHARACTER.test(character)) return "";
  if (DASH.test(character)) return "-";
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character.normalize("NFKC") : String(codePoint - zero);
}

/** Maps digits, signs and spaces of any script to ASCII, removes invisible characters and trims. */
export function foldToAscii(text: string): string {
  return text.replace(NON_ASCII_CHARACTER, foldCharacter).trim();
}

export function removeSeparators(text: string): string {
  return text.replace(/[\s().-]/g, "");
}

export function extractDigits(text: string): string {
  return text.replace(/\D/g, "");
}

/** True for digits with an optional leading "+", the form of every normalized number. */
export function isNumeric(text: string): boolean {
  return /^\+?\d+$/.test(text);
}
