// Draws the app icon, and the mark for the splash and Android's adaptive icon, from mark.svg.
import { readFileSync } from "node:fs";

import { chromium } from "@playwright/test";

import { launchOptions } from "../e2e/support/browser.mjs";

const svg = readFileSync("src/assets/mark.svg", "utf8");
const { backgroundColor } = JSON.parse(readFileSync("app.json", "utf8")).expo;

const browser = await chromium.launch(launchOptions);
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });

async function draw(path, style) {
  await page.setContent(`<style>body { margin: 0; overflow: hidden } ${style}</style>${svg}`);
  await page.screenshot({ path, omitBackground: true });
}

await draw("src/assets/mark.png", "");
await draw("src/assets/icon.png", `html { background: ${backgroundColor} } svg { scale: 1.3 }`);
await browser.close();
