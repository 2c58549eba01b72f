// Draws assets/icons: the sign of a hizb in gilt, with a voice inside it. Needs Chromium, named by HIFZ_CHROMIUM.
import { join } from 'node:path';
import { chromium } from 'playwright-core';
import { starPath } from '../src/ui/ornaments/star-path';

const COVER = '#0F3D2E';
const GILT = '#CDA957';
const PAPER = '#F6F0E1';
const VOICE = [0.2, 0.46, 0.72, 0.4, 0.2];

/** On a 100 by 100 square. */
function emblem(radius: number, star: string, voice: string): string {
  const bars = VOICE.map(
    (height, i) => `M${50 + (i - 2) * radius * 0.2} ${50 - (height * radius) / 2}v${height * radius}`,
  );
  return `<g fill="none" stroke-linecap="round">
    <path d="${starPath(50, 50, radius * 0.95)}" stroke="${star}" stroke-width="${radius * 0.07}"/>
    <path d="${starPath(50, 50, radius * 0.8)}" stroke="${star}" stroke-width="${radius * 0.02}"/>
    <path d="${bars.join('')}" stroke="${voice}" stroke-width="${radius * 0.1}"/></g>`;
}

const onCover = `<rect width="100" height="100" fill="${COVER}"/>${emblem(39, GILT, PAPER)}`;
const ICONS = [
  { name: 'icon', size: 1024, drawing: onCover },
  { name: 'icon-512', size: 512, drawing: onCover },
  { name: 'icon-192', size: 192, drawing: onCover },
  // Android's launchers and splash screen may crop everything outside the middle 61%.
  { name: 'emblem', size: 1024, drawing: emblem(28, GILT, PAPER) },
  { name: 'notification', size: 96, drawing: emblem(48, 'white', 'white') },
];

async function draw(): Promise<void> {
  const browser = await chromium.launch({ executablePath: process.env.HIFZ_CHROMIUM });
  const page = await browser.newPage();
  for (const { name, size, drawing } of ICONS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${drawing}</svg>`);
    await page.screenshot({ path: join(__dirname, `../assets/icons/${name}.png`), omitBackground: true });
  }
  await browser.close();
}

void draw();
