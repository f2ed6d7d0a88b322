import askBeforeHiding from "./ask-before-hiding.json";
import callsFromAbroad from "./calls-from-abroad.json";
import hiddenCallers from "./hidden-callers.json";
import noStrangers from "./no-strangers.json";
import oneRingCountries from "./one-ring-countries.json";
import quietNights from "./quiet-nights.json";
import robocallShield from "./robocall-shield.json";
import robocallsNorthAmerica from "./robocalls-north-america.json";
import sameSim from "./same-sim.json";
import telemarketingChile from "./telemarketing-chile.json";
import telemarketingEurope from "./telemarketing-europe.json";
import telemarketingFrance from "./telemarketing-france.json";

/** In catalogue order. */
export const PACK_FILES = [
  robocallShield,
  noStrangers,
  quietNights,
  hiddenCallers,
  callsFromAbroad,
  askBeforeHiding,
  sameSim,
  robocallsNorthAmerica,
  telemarketingFrance,
  telemarketingEurope,
  telemarketingChile,
  oneRingCountries,
];
