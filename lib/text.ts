/** "5,000". */
export function formatInteger(value: number): string {
  // toLocaleString builds a formatter on each call, which is slow for every row of a list.
  return value < 1_000 ? String(value) : value.toLocaleString("en-US");
}

/** "1 rule", "5,000 entries". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

export function formatMegabytes(byteCount: number): string {
  return `${byteCount / 1024 / 1024} MB`;
}

/** The first `maxCount` of `texts` in quotes, and an ellipsis if there are more. */
export function formatQuotedList(texts: readonly string[], maxCount: number): string {
  const quotedTexts = texts.slice(0, maxCount).map((text) => `“${text}”`);
  return quotedTexts.join(", ") + (texts.length > maxCount ? "…" : "");
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Shortens `text` to `maxLength` UTF-16 units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 1).replace(/[\uD800-\uDBFF]$/, "")}…`;
}

/** Removes case and accents, so that a search for "cafe" finds "Café". */
export function foldText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}

export function listSearchWords(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
}
