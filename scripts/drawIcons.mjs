// Draws the app's icons, a condor's payoff, into assets/ and public/. Run with `npx tsx scripts/drawIcons.mjs`.
import { launchChromium } from '../e2e/support/chromium.ts';

const GROUND = '#0B1F3A';
const MARK = `
  <path d="M29.5 58 40 30H60L70.5 58Z" fill="#30D158" opacity=".3"/>
  <path d="M12 58H88" stroke="#fff" stroke-opacity=".4" stroke-width="1.6" stroke-linecap="round"/>
  <g fill="none" stroke-width="6.5" stroke-linecap="round" stroke-linejoin="round">
    <path d="M14 71H24.6L29.5 58M70.5 58 75.4 71H86" stroke="#fff"/>
    <path d="M29.5 58 40 30H60L70.5 58" stroke="#30D158"/>
  </g>`;

const ICONS = [
  { name: 'assets/icon', size: 1024, scale: 0.92, corner: 0 },
  { name: 'assets/adaptive-icon', size: 1024, scale: 0.62 },
  { name: 'assets/splash-icon', size: 512, scale: 0.7 },
  { name: 'assets/favicon', size: 64, scale: 1, corner: 22 },
  { name: 'public/icons/192', size: 192, scale: 1, corner: 22 },
  { name: 'public/icons/512', size: 512, scale: 1, corner: 22 },
  { name: 'public/icons/maskable', size: 512, scale: 0.8, corner: 0 },
];

const browser = await launchChromium();
for (const { name, size, scale, corner } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  const ground =
    corner === undefined ? '' : `<rect width="100" height="100" rx="${corner}" fill="${GROUND}"/>`;
  await page.setContent(`<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${ground}
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${MARK}</g></svg>`);
  await page.screenshot({ path: `${name}.png`, omitBackground: corner !== 0 });
}
await browser.close();
