// Renders the app, adaptive, monochrome and splash images from assets/images/logo.svg.
import { readFileSync } from "node:fs";
import { chromium } from "@playwright/test";
import { COLORS } from "~/lib/theme";
import { getChromiumLaunchOptions } from "./chromium";

const IMAGE_SIZE = 1024;

/** An adaptive icon's launcher mask can hide everything outside the central 61%. */
const IMAGES = [
  { name: "icon", logoPct: 68, color: COLORS.primary, background: COLORS.background },
  { name: "adaptive-icon", logoPct: 46, color: COLORS.primary, background: "transparent" },
  { name: "monochrome-icon", logoPct: 46, color: COLORS.foreground, background: "transparent" },
  { name: "splash-icon", logoPct: 60, color: COLORS.primary, background: "transparent" },
];

async function renderImages(): Promise<void> {
  const logo = readFileSync("assets/images/logo.svg", "utf8");
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });

  for (const { name, logoPct, color, background } of IMAGES) {
    await page.setContent(
      `<body style="margin:0;height:100vh;display:grid;place-items:center;background:${background}">
        <div style="display:grid;width:${logoPct}%;color:${color}">${logo}</div>
      </body>`
    );
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderImages();
