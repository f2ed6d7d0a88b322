import type { Services } from "@/lib/services/types";

import { createBilling } from "./billing";
import { readBuildConfiguration } from "./build-configuration";
import { callServices } from "./call-services";
import { clipboard } from "./clipboard";
import { documents } from "./documents";
import { haptics } from "./haptics";
import { lifecycle } from "./lifecycle";
import { links } from "./links";
import { locale } from "./locale";
import { createPackServer } from "./pack-server";
import { sharedText } from "./shared-text";
import { timePicker } from "./time-picker";

const { version, packServerUrl, unlockUrl, unlockPublicKey } = readBuildConfiguration();

/** The services of the app on a phone. */
export const services: Services = {
  ...callServices,
  billing: createBilling(unlockPublicKey),
  packServer: createPackServer(packServerUrl),
  documents,
  clipboard,
  sharedText,
  lifecycle,
  haptics,
  timePicker,
  links,
  locale,
  build: { version, unlockUrl: unlockUrl ?? null },
};
