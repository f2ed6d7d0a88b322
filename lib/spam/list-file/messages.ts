import { MAX_LIST_FILE_BYTES, MAX_SPAM_ENTRY_COUNT } from "@/constants/limits";
import { formatCount, formatMegabytes } from "@/lib/text";

export const FILE_MESSAGES = {
  tooLarge: `This file is larger than ${formatMegabytes(MAX_LIST_FILE_BYTES)}. Split it and import the parts you need.`,
  tooManyRows: `This list is too long: the spam list holds up to ${formatCount(MAX_SPAM_ENTRY_COUNT, "entry", "entries")}. Import a shorter list.`,
  nothingFound: "No phone numbers found. Use a CSV or text file with one number in each row.",
  nothingImportable: "None of these rows can be imported.",
};

export const SKIP_REASONS = {
  noNumber: "No phone number in this row",
  notANumber: "Not a phone number",
  date: "A date, not a phone number",
  total: "A total, not a phone number",
  scientific:
    "The spreadsheet rounded this number. Format the column as text, enter it again and save",
  innerWildcard: "A wildcard can only be at the end",
  secondNumber: "Only one column of numbers is imported. Import this column as its own list",
};
