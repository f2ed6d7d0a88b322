import type { SimService } from "@/lib/services/device";
import { NativeCallControl } from "@/modules/call-control";

export const sims: SimService = {
  listSims: () => NativeCallControl.listSims(),
  getCapabilities: () => NativeCallControl.getSimCapabilities(),
};
