/** Renders the app icons and splash images in assets/ from assets/logo.svg. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from './findChromium';

const ASSET_DIRECTORY = path.join(__dirname, '..', 'assets');

const ORANGE = '#FF9040';
const WHITE = '#FFFFFF';
const NEAR_BLACK = '#141311';

interface Icon {
  fileName: string;
  sizePx: number;
  logoWidthPct: number;
  /** The heart is top-heavy, so it looks centred in a mask when it is moved down. */
  offsetPct?: number;
  background?: string;
  accentBarColor?: string;
  neutralBarColor?: string;
}

const ICONS: Icon[] = [
  { fileName: 'icon.png', sizePx: 1024, logoWidthPct: 64, offsetPct: 3, background: NEAR_BLACK },
  // Only a circle of 61% of an adaptive icon is visible under every launcher mask.
  { fileName: 'adaptive-icon.png', sizePx: 1024, logoWidthPct: 42, offsetPct: 3 },
  {
    fileName: 'monochrome-icon.png',
    sizePx: 1024,
    logoWidthPct: 42,
    offsetPct: 3,
    accentBarColor: WHITE,
  },
  { fileName: 'notification-icon.png', sizePx: 96, logoWidthPct: 88, accentBarColor: WHITE },
  { fileName: 'splash-dark.png', sizePx: 1024, logoWidthPct: 100 },
  { fileName: 'splash-light.png', sizePx: 1024, logoWidthPct: 100, neutralBarColor: NEAR_BLACK },
];

function buildHtml(icon: Icon, logoSvg: string): string {
  return `<!doctype html>
    <style>
      body { display: grid; place-items: center; height: 100vh; margin: 0; }
      body { background: ${icon.background ?? 'transparent'}; }
      svg { width: ${icon.logoWidthPct}vw; translate: 0 ${icon.offsetPct ?? 0}vh; }
      [fill='${ORANGE}'] { fill: ${icon.accentBarColor ?? ORANGE}; }
      [fill='${WHITE}'] { fill: ${icon.neutralBarColor ?? WHITE}; }
    </style>
    ${logoSvg}`;
}

async function renderIcons(): Promise<void> {
  const logoSvg = readFileSync(path.join(ASSET_DIRECTORY, 'logo.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const icon of ICONS) {
      await page.setViewportSize({ width: icon.sizePx, height: icon.sizePx });
      await page.setContent(buildHtml(icon, logoSvg));
      await page.screenshot({
        path: path.join(ASSET_DIRECTORY, icon.fileName),
        omitBackground: icon.background === undefined,
      });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
