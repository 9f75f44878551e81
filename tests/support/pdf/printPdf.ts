import { execFileSync } from 'node:child_process';
import path from 'node:path';

/** Android prints a CSS pixel as 0.75 points, like Chromium, and iOS as 0.8 points. */
export const PLATFORM_SCALES = [
  ['Android', 1],
  ['iOS', 0.8 / 0.75],
];

/**
 * Prints `source` with Chromium and returns each page's size, text and images. It uses a child
 * process, because the PDF reader is an ES module and Chromium's driver needs real timers.
 * If `PDF_OUTPUT_DIRECTORY` is set, the PDF is kept there under the name of the test.
 */
export function printPdf({ html, paperSize }, scale = 1) {
  const outputDirectory = process.env.PDF_OUTPUT_DIRECTORY;
  const fileName = `${expect.getState().currentTestName.replace(/\W+/g, '-')}.pdf`;
  const outputPath = outputDirectory && path.join(outputDirectory, fileName);
  const output = execFileSync(
    process.execPath,
    ['--import', 'tsx', path.join(__dirname, 'printAndRead.ts')],
    { input: JSON.stringify({ html, paperSize, scale, outputPath }), maxBuffer: Infinity },
  );
  const pages = JSON.parse(output.toString());
  return { pages, text: pages.map((page) => page.text).join(' ') };
}
