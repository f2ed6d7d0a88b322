import type { CallServices } from "@/lib/services/types";
import { createDatabase } from "@/lib/storage/database";
import { NativeCallControl } from "@/modules/call-control";

import { calendar } from "./calendar";
import { contacts } from "./contacts";
import { ids } from "./ids";
import { getDefaultRegion } from "./locale";
import { notifications } from "./notifications";
import { permissions } from "./permissions";
import { questionPrompt } from "./question-prompt";
import { sims } from "./sims";
import { keyValueStorage, privateFiles } from "./storage";

const clock = { getEpochMs: () => Date.now() };

/**
 * One instance per process, shared by the headless task and the screens.
 *
 * Metro's inlineRequires loads a library at its first use. These adapters therefore use their
 * imports only inside functions, so that a call does not wait for a library that it does not need.
 */
export const callServices: CallServices = {
  clock,
  ids,
  database: createDatabase({
    storage: keyValueStorage,
    files: privateFiles,
    clock,
    writeRuleMirror: (mirror) => NativeCallControl.writeRuleMirror(mirror),
    getDefaultRegion,
  }),
  callControl: NativeCallControl,
  bluetooth: NativeCallControl,
  wifi: NativeCallControl,
  contacts,
  calendar,
  sims,
  permissions,
  questionPrompt,
  notifications,
};
