import type { TileAppearance } from "./rule-appearance";

/** The catalogue sends no icons, so a pack gets the tile of the first keyword that its id contains. */
const TILES_BY_KEYWORD: [keyword: string, tile: TileAppearance][] = [
  ["north-america", { icon: "gpp-bad", tone: "danger" }],
  ["robocall", { icon: "shield", tone: "danger" }],
  ["telemarketing", { icon: "support-agent", tone: "danger" }],
  ["one-ring", { icon: "phone-missed", tone: "danger" }],
  ["stranger", { icon: "person-off", tone: "warning" }],
  ["hidden", { icon: "visibility-off", tone: "warning" }],
  ["night", { icon: "bedtime", tone: "accent" }],
  ["abroad", { icon: "public", tone: "accent" }],
  ["hiding", { icon: "help", tone: "primary" }],
  ["sim", { icon: "sim-card", tone: "primary" }],
];

const DEFAULT_TILE: TileAppearance = { icon: "inventory-2", tone: "success" };

export function getPackTile(packId: string): TileAppearance {
  return TILES_BY_KEYWORD.find(([keyword]) => packId.includes(keyword))?.[1] ?? DEFAULT_TILE;
}
