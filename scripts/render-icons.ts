import { readFileSync } from "node:fs";

import { chromium } from "@playwright/test";

import playwrightConfig from "@/playwright.config";
import { palettes } from "@/theme.config";

const PRIMARY_FILL = `background: ${palettes.light.primary}`;

/** `markPercent` is the mark's share of the image width. */
const ICONS = [
  { fileName: "icon.png", sizePx: 1024, markPercent: 66, style: PRIMARY_FILL },
  // A launcher shows the middle two thirds of an adaptive icon.
  { fileName: "adaptive-icon.png", sizePx: 1024, markPercent: 44, style: "" },
  { fileName: "notification-icon.png", sizePx: 96, markPercent: 92, style: "" },
  {
    fileName: "splash-icon.png",
    sizePx: 1024,
    markPercent: 66,
    style: `${PRIMARY_FILL}; border-radius: 50%`,
  },
];

async function renderIcons(): Promise<void> {
  const markSvg = readFileSync("assets/mark.svg", "utf8");
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  try {
    for (const { fileName, sizePx, markPercent, style } of ICONS) {
      const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
      await page.setContent(`
        <style>
          div { position: fixed; inset: 0; display: grid; place-items: center; ${style} }
          svg { width: ${markPercent}% }
        </style>
        <div>${markSvg}</div>`);
      await page.screenshot({ path: `assets/${fileName}`, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
