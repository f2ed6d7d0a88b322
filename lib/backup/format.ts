import { MAX_BACKUP_FILE_BYTES } from "@/constants/limits";
import { formatMegabytes } from "@/lib/text";

export const EXPORT_FORMAT = "ringrule-export";
export const EXPORT_VERSION = 1;
export const FILE_LIMIT_LABEL = formatMegabytes(MAX_BACKUP_FILE_BYTES);
