import { launchChromium } from './lib/launchChromium';

const GRADIENT = `
  <linearGradient id="gradient" x1="0.15" y1="0" x2="0.85" y2="1">
    <stop offset="0" stop-color="#0670d9" />
    <stop offset="0.5" stop-color="#4a45dc" />
    <stop offset="1" stop-color="#8a10cc" />
  </linearGradient>
  <rect x="-50%" y="-50%" width="100%" height="100%" fill="url(#gradient)" />`;

const LOGO = `
  <g fill="none" stroke="#fff" stroke-linecap="round" stroke-linejoin="round">
    <circle r="45" stroke-width="10" stroke-opacity="0.3" />
    <path d="M0 -45 A45 45 0 1 1 -45 0" stroke-width="10" />
    <path d="M-19 0 H19 M3 -16 L19 0 L3 16" stroke-width="8.5" />
  </g>`;

/** The logo is 100 units wide, so `viewBoxSize` sets the margin around it. */
const ICONS = [
  { name: 'icon', sizePx: 1024, viewBoxSize: 150, content: GRADIENT + LOGO },
  // Android masks an adaptive icon to its central 61%, and tints it for the monochrome variant.
  { name: 'adaptive-foreground', sizePx: 1024, viewBoxSize: 220, content: LOGO },
  { name: 'adaptive-background', sizePx: 1024, viewBoxSize: 220, content: GRADIENT },
  { name: 'notification-icon', sizePx: 96, viewBoxSize: 110, content: LOGO },
  { name: 'splash-icon', sizePx: 1024, viewBoxSize: 102, content: LOGO },
];

async function renderIcons() {
  const browser = await launchChromium();
  const page = await browser.newPage();
  for (const { name, sizePx, viewBoxSize, content } of ICONS) {
    const viewBox = [-viewBoxSize / 2, -viewBoxSize / 2, viewBoxSize, viewBoxSize].join(' ');
    await page.setViewportSize({ width: sizePx, height: sizePx });
    await page.setContent(
      `<svg style="position: fixed; inset: 0" viewBox="${viewBox}">${content}</svg>`,
    );
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
