import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Browser } from 'playwright-core';

const COLUMN_COUNT = 5;
const IMAGES_PER_SHEET = 2 * COLUMN_COUNT;

const STYLE = `
  body { display: inline-grid; grid-template-columns: repeat(${COLUMN_COUNT}, auto); gap: 12px;
    margin: 0; padding: 12px; background: #8b8794; font: bold 15px sans-serif; }
  figure { margin: 0; }
  img { display: block; margin-top: 4px; }`;

function renderFigure(imagePath: string): string {
  return `<figure>${path.basename(imagePath, '.png')}
    <img srcset="data:image/png;base64,${readFileSync(imagePath, 'base64')} 2x"></figure>`;
}

/** Writes `<pathPrefix>-1.png`, `<pathPrefix>-2.png` and so on, and returns their paths. */
export async function writeContactSheets(
  browser: Browser,
  imagePaths: string[],
  pathPrefix: string,
): Promise<string[]> {
  const page = await browser.newPage({ viewport: { width: 2100, height: 2000 } });
  const sheetPaths: string[] = [];
  for (let index = 0; index < imagePaths.length; index += IMAGES_PER_SHEET) {
    const figures = imagePaths.slice(index, index + IMAGES_PER_SHEET).map(renderFigure);
    const sheetPath = `${pathPrefix}-${sheetPaths.length + 1}.png`;
    await page.setContent(`<!doctype html><style>${STYLE}</style>${figures.join('')}`);
    await page.locator('body').screenshot({ path: sheetPath });
    sheetPaths.push(sheetPath);
  }
  await page.close();
  return sheetPaths;
}
