import { createScanHtml } from '@/domain/documents/scan';

import samplePages from '../../dev/fakes/samplePages.json';
import { PLATFORM_SCALES, printPdf } from '../support/pdf/printPdf';

const { stamps: portrait, card: landscape } = samplePages;

describe.each(PLATFORM_SCALES)('at the scale of %s', (_platform, scale) => {
  test.each([
    ['portrait', [portrait, portrait], { width: 612, height: 792 }],
    ['landscape', [landscape, landscape], { width: 792, height: 612 }],
    ['mixed', [landscape, portrait], { width: 612, height: 792 }],
  ])('2 %s scans give exactly 2 pages', (_orientation, images, paperSize) => {
    const { pages } = printPdf(createScanHtml('Scan', images), scale);

    expect(pages).toMatchObject(
      images.map(({ width, height }) => ({ ...paperSize, images: [{ width, height }] })),
    );
  });
});

test('a title cannot add markup to the pages', () => {
  const { text } = printPdf(createScanHtml('</title><p>Text</p>', [portrait]));

  expect(text).toBe('');
});
