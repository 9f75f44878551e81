// Reads `{ html, paperSize, scale, outputPath }` from stdin and writes the PDF's pages to stdout.
import { readFileSync } from 'node:fs';

import { getDocumentProxy, getResolvedPDFJS } from 'unpdf';

import { launchChromium } from '../../../scripts/lib/launchChromium';

const POINTS_PER_INCH = 72;

async function printHtml({ html, paperSize, scale, outputPath }) {
  const browser = await launchChromium();
  const page = await browser.newPage();
  await page.setContent(html);
  const bytes = await page.pdf({
    width: `${paperSize.width / POINTS_PER_INCH}in`,
    height: `${paperSize.height / POINTS_PER_INCH}in`,
    scale,
    path: outputPath,
  });
  await browser.close();
  return new Uint8Array(bytes);
}

async function readPage(page) {
  const { OPS } = await getResolvedPDFJS();
  const { items } = await page.getTextContent();
  const { fnArray, argsArray } = await page.getOperatorList();
  const { width, height } = page.getViewport({ scale: 1 });
  return {
    width,
    height,
    text: items
      .map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str))
      .join('')
      .replace(/\s+/g, ' '),
    images: argsArray
      .filter((_, index) => fnArray[index] === OPS.paintImageXObject)
      .map(([, imageWidth, imageHeight]) => ({ width: imageWidth, height: imageHeight })),
  };
}

async function main() {
  const bytes = await printHtml(JSON.parse(readFileSync(0, 'utf8')));
  const pdf = await getDocumentProxy(bytes, { verbosity: 0 });
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    pages.push(await readPage(await pdf.getPage(number)));
  }
  process.stdout.write(JSON.stringify(pages));
}

void main();
