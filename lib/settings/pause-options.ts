import { addHours } from "date-fns/addHours";
import { addMinutes } from "date-fns/addMinutes";
import { addDays } from "date-fns/addDays";
import { startOfDay } from "date-fns/startOfDay";

export interface PauseOption {
  label: string;
  getEnd(epochMs: number): Date;
}

export const PAUSE_OPTIONS: readonly PauseOption[] = [
  { label: "For 15 minutes", getEnd: (epochMs) => addMinutes(epochMs, 15) },
  { label: "For an hour", getEnd: (epochMs) => addHours(epochMs, 1) },
  { label: "Until tomorrow", getEnd: (epochMs) => startOfDay(addDays(epochMs, 1)) },
];
