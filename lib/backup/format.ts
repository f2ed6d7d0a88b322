import { MAX_BACKUP_FILE_BYTES } from "@/constants/limits";

export const EXPORT_FORMAT = "ringrule-export";
export const EXPORT_VERSION = 1;
export const FILE_LIMIT_LABEL = `${MAX_BACKUP_FILE_BYTES / 1024 / 1024} MB`;
