import { ignoreError } from "@/lib/ignore-error";
import { formatCopiedNumber } from "@/lib/phone/auto-format";
import { foldToAscii } from "@/lib/phone/characters";
import type { Services } from "@/lib/services/types";

const LAST_OFFER_CACHE_NAME = "last-clipboard-offer";
const INTERNATIONAL_NUMBER = /^\(?(\+|00)[\d ()./-]{6,}$/;

/** `number` is in E.164. */
export type NumberOffer =
  | { type: "copied" | "shared"; number: string }
  | { type: "alreadyInternational" }
  | { type: "notNumber" };

type OfferServices = Pick<Services, "clipboard" | "sharedText" | "database">;

/** What to offer for shared text, or else for the clipboard. A copied number is offered once. */
export async function findNumberOffer({
  clipboard,
  sharedText,
  database,
}: OfferServices): Promise<NumberOffer | null> {
  const { homeRegion, autoFormat } = (await database.loadConfiguration()).settings;

  const text = await sharedText.consumeSharedText();
  if (text !== null) {
    const number = formatCopiedNumber(text, homeRegion);
    if (number !== null) return { type: "shared", number };
    return {
      type: INTERNATIONAL_NUMBER.test(foldToAscii(text)) ? "alreadyInternational" : "notNumber",
    };
  }

  if (!autoFormat) return null;
  const number = formatCopiedNumber(await clipboard.readText(), homeRegion);
  if (number === null || number === (await database.readCachedValue(LAST_OFFER_CACHE_NAME)))
    return null;
  await database.writeCachedValue(LAST_OFFER_CACHE_NAME, number).catch(ignoreError);
  return { type: "copied", number };
}
