import { foldToAscii } from "@/lib/phone/characters";

export interface DialStringParts {
  /** A leading "#31#" (hide the number) or "*31#" (show it), otherwise empty. */
  gsmPrefix: string;
  number: string;
  /** Everything from the first pause ("," or ";"), which is sent after the call connects. */
  postDial: string;
}

export function splitDialString(dialString: string): DialStringParts {
  const text = foldToAscii(dialString);
  const gsmPrefix = /^[#*]31#/.exec(text)?.[0] ?? "";
  const pauseIndex = text.search(/[,;]/);
  const endIndex = pauseIndex < 0 ? text.length : pauseIndex;
  return {
    gsmPrefix,
    number: text.slice(gsmPrefix.length, endIndex).trim(),
    postDial: text.slice(endIndex),
  };
}
