import type { DeviceState } from "../fakes/device-state";

export const DATA_PRESETS = ["fresh", "onboarded", "sample", "full"] as const;
export type DataPreset = (typeof DATA_PRESETS)[number];

/** What to replace the simulator's data with. It travels in the page's query string. */
export interface Preset {
  data: DataPreset;
  device?: Partial<DeviceState>;
}

export function buildPresetUrl(route: string, { data, device }: Preset): string {
  const query = new URLSearchParams({ data, ...(device && { device: JSON.stringify(device) }) });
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
  url.searchParams.delete("data");
  url.searchParams.delete("device");
  history.replaceState(null, "", url);
  return { data, device };
}

export function reloadWithPreset(data: DataPreset): void {
  location.assign(buildPresetUrl("/", { data }));
}
