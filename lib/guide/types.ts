import type { TileAppearance } from "@/constants/rule-appearance";
import type { PermissionName } from "@/lib/services/permissions";

/** A working control below a section's text. */
export type GuideControl =
  | { type: "route"; label: string; route: string }
  | { type: "permissions"; names: readonly PermissionName[] }
  | { type: "batterySettings" };

export interface GuideSection {
  heading: string;
  /** Shown beside the heading. */
  tile?: TileAppearance;
  /** A short qualifier, such as "Incoming only". */
  tag?: string;
  /** Numbered, and shown before the paragraphs. */
  steps?: readonly string[];
  paragraphs?: readonly string[];
  control?: GuideControl;
}

export interface GuidePage extends TileAppearance {
  /** Other screens link to `/guide/[slug]`, so it must not change. */
  slug: string;
  title: string;
  /** One line, for the Guide's index. */
  summary: string;
  introduction: string;
  sections: readonly GuideSection[];
}
