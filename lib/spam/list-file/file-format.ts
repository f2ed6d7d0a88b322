import { MAX_LIST_FILE_BYTES } from "@/constants/limits";
import { FILE_MESSAGES } from "@/lib/spam/list-file/messages";

const SIGNATURE_LENGTH = 1_000;
const MAX_BYTES_PER_CODE_UNIT = 3;

/** The first signature that matches the start of the file decides. */
const UNSUPPORTED_FORMATS = [
  {
    signature: /^PK\x03\x04/,
    message: "This is a spreadsheet or ZIP file. Save it as CSV and import that.",
  },
  { signature: /^%PDF/, message: "This is a PDF. Copy its numbers and paste them instead." },
  {
    signature: /^BEGIN:VCARD/i,
    message: "This is a contacts (vCard) file. Export the numbers as CSV and import that.",
  },
  {
    signature: /^(?:\{\s*["}]|\[\s*(?:["{[\]]|\d+\s*,))/,
    message:
      "This is a JSON file. Choose a CSV or text file, or import a Ringrule export in Settings.",
  },
  {
    signature: /^(?:<[?!a-z]|\{\\rtf)/i,
    message: "This is a web page or a formatted document. Save it as CSV or plain text.",
  },
  {
    // Binary data and UTF-16 text have many control characters; one stray one is harmless.
    signature: /(?:[\x00-\x08][^\x00-\x08]*){4}/,
    message: "This file isn't readable text. Save it as CSV UTF-8 and import that.",
  },
];

function exceedsSizeLimit(text: string): boolean {
  if (text.length > MAX_LIST_FILE_BYTES) return true;
  if (text.length * MAX_BYTES_PER_CODE_UNIT <= MAX_LIST_FILE_BYTES) return false;
  return new TextEncoder().encode(text).length > MAX_LIST_FILE_BYTES;
}

/** Returns a message for the user when `text` cannot be a list at all. */
export function findFormatError(text: string): string | null {
  if (exceedsSizeLimit(text)) return FILE_MESSAGES.tooLarge;
  const start = text.slice(0, SIGNATURE_LENGTH).trimStart();
  return UNSUPPORTED_FORMATS.find(({ signature }) => signature.test(start))?.message ?? null;
}
