// Design tokens, read by tailwind.config.js (classes) and constants/theme.ts (props).
// A tone's own color is for fills. Text and icons use "<tone>-text", which keeps 4.5:1 contrast.

const light = {
  background: "#F8FAFF",
  surface: "#FFFFFF",
  foreground: "#0D0F14",
  muted: "#5F6775",
  border: "#E2E8F0",
  segment: "#FFFFFF",
  "on-primary": "#FFFFFF",
  primary: "#0057FF",
  "primary-text": "#004BDB",
  success: "#00C896",
  "success-text": "#00765A",
  warning: "#FF9500",
  "warning-text": "#9A5200",
  danger: "#FF3B30",
  "danger-text": "#C4211A",
  accent: "#8B5CF6",
  "accent-text": "#6D3FD9",
  neutral: "#5F6775",
  "neutral-text": "#5F6775",
};

/** @type {typeof light} */
const dark = {
  background: "#0D0F14",
  surface: "#161A24",
  foreground: "#F0F4FF",
  muted: "#8B95A8",
  border: "#1E2535",
  segment: "#223252",
  "on-primary": "#0D0F14",
  primary: "#3D7FFF",
  "primary-text": "#6B9FFF",
  success: "#00E5A8",
  "success-text": "#00E5A8",
  warning: "#FFB340",
  "warning-text": "#FFB340",
  danger: "#FF453A",
  "danger-text": "#FF7A72",
  accent: "#8B5CF6",
  "accent-text": "#B39BFF",
  neutral: "#8B95A8",
  "neutral-text": "#8B95A8",
};

module.exports = {
  palettes: { light, dark },
  tones: /** @type {const} */ (["primary", "success", "warning", "danger", "accent", "neutral"]),
  tintOpacity: 0.12,
  fontFamilies: {
    normal: "Roboto_400Regular",
    medium: "Roboto_500Medium",
    semibold: "Roboto_600SemiBold",
    bold: "Roboto_700Bold",
  },
  radii: { tile: "10px", control: "14px", card: "16px", sheet: "24px" },
};
