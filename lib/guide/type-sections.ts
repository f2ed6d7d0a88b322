import type { TypeAppearance } from "@/constants/rule-appearance";
import type { CallDirection } from "@/lib/services/call-control";

import type { GuideSection } from "./types";

/** One section for each condition or action type, with the editor's name and icon for it. */
export function buildTypeSections<Type extends string>(
  paragraphsByType: Record<Type, readonly string[]>,
  appearances: Record<Type, TypeAppearance>,
  isAllowed: (type: Type, direction: CallDirection) => boolean,
): GuideSection[] {
  function getDirectionTag(type: Type): string | undefined {
    if (!isAllowed(type, "outgoing")) return "Incoming only";
    return isAllowed(type, "incoming") ? undefined : "Outgoing only";
  }

  return (Object.keys(paragraphsByType) as Type[]).map((type) => {
    const { title, icon, tone } = appearances[type];
    return {
      heading: title,
      tile: { icon, tone },
      tag: getDirectionTag(type),
      paragraphs: paragraphsByType[type],
    };
  });
}
