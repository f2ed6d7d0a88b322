import themeConfig from "@/theme.config";

export const { fontFamilies: FONT_FAMILIES, palettes: PALETTES } = themeConfig;

export type Palette = typeof PALETTES.light;
export type Tone = (typeof themeConfig.tones)[number];

/** A color for text and icons. A tone resolves to its high-contrast text color. */
export type ContentColor = Tone | "foreground" | "muted" | "background" | "on-primary";

// Tailwind finds classes by scanning the source, so each is written out in full.
export const TEXT_CLASSES: Record<ContentColor, string> = {
  foreground: "text-foreground",
  muted: "text-muted",
  background: "text-background",
  "on-primary": "text-on-primary",
  primary: "text-primary-text",
  success: "text-success-text",
  warning: "text-warning-text",
  danger: "text-danger-text",
  accent: "text-accent-text",
  neutral: "text-neutral-text",
};

export const TINT_CLASSES: Record<Tone, string> = {
  primary: "bg-primary-tint",
  success: "bg-success-tint",
  warning: "bg-warning-tint",
  danger: "bg-danger-tint",
  accent: "bg-accent-tint",
  neutral: "bg-neutral-tint",
};

/** Text in bars that never scroll away stops growing here, to leave room for the content. */
export const MAX_BAR_TEXT_SCALE = 1.4;

/** Bottom padding in dp that keeps a list's last row clear of the floating button. */
export const FLOATING_BUTTON_CLEARANCE = 96;

export function getContentColor(palette: Palette, color: ContentColor): string {
  switch (color) {
    case "foreground":
    case "muted":
    case "background":
    case "on-primary":
      return palette[color];
    default:
      return palette[`${color}-text`];
  }
}
