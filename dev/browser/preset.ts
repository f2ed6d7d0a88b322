import type { DeviceState } from "../fakes/device-state";
import type { FULL_DATA_SIZES } from "../full-data";

export const DATA_PRESETS = ["fresh", "onboarded", "sample", "full"] as const;
export type DataPreset = (typeof DATA_PRESETS)[number];

/** What to replace the simulator's data with. It travels in the page's query string. */
export interface Preset {
  data: DataPreset;
  device?: Partial<DeviceState>;
  /** Varies the "full" preset. */
  fullData?: { seed?: number; sizes?: Partial<typeof FULL_DATA_SIZES> };
}

export function buildPresetUrl(route: string, { data, device, fullData }: Preset): string {
  const query = new URLSearchParams({
    data,
    ...(device && { device: JSON.stringify(device) }),
    ...(fullData && { fullData: JSON.stringify(fullData) }),
  });
  return `${route}${route.includes("?") ? "&" : "?"}${query}`;
}

/** Removes the preset from the address, so that a reload keeps the data. */
export function consumePreset(): Preset | null {
  const url = new URL(location.href);
  const dataParameter = url.searchParams.get("data");
  if (dataParameter === null) return null;

  const data = DATA_PRESETS.find((preset) => preset === dataParameter);
  if (!data) {
    throw new Error(`data must be one of ${DATA_PRESETS.join(", ")}, received "${dataParameter}"`);
  }
  const device = JSON.parse(url.searchParams.get("device") ?? "{}") as Partial<DeviceState>;
  const fullData = JSON.parse(url.searchParams.get("fullData") ?? "{}") as Preset["fullData"];
  for (const name of ["data", "device", "fullData"]) url.searchParams.delete(name);
  history.replaceState(null, "", url);
  return { data, device, fullData };
}

export function reloadWithPreset(data: DataPreset): void {
  location.assign(buildPresetUrl("/", { data }));
}
