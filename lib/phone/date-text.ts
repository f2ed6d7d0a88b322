const DAY = "(?:0?[1-9]|[12]\\d|3[01])";
const MONTH = "(?:0?[1-9]|1[0-2])";
const YEAR = "(?:19|20)\\d\\d";
const SEPARATOR = "[-./] ?";
const TIME = "(?:[01]?\\d|2[0-3])(?:[.:][0-5]\\d){0,2}";

const DATE_FORMATS = [
  [YEAR, MONTH, DAY],
  [DAY, MONTH, `(?:${YEAR}|\\d\\d)`],
  [MONTH, DAY, `(?:${YEAR}|\\d\\d)`],
];
const DATE = new RegExp(
  `^(?:${DATE_FORMATS.map((parts) => parts.join(SEPARATOR)).join("|")})\\.?(?: +${TIME})?$`,
);

/** True for a date such as "09/11/2026" or "09/11/2026 10.30", which would otherwise parse as a German number. */
export function isDateText(text: string): boolean {
  return DATE.test(text);
}
