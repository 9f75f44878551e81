import { screen } from '@testing-library/react-native';

import { MAX_DOCUMENT_BYTES } from '@/domain/documents/documentDetails';

import { readFakePdf } from '../../../dev/fakes/fakePrinter';
import samplePages from '../../../dev/fakes/samplePages.json';
import {
  listPdfUris,
  savePdf,
  scanDocument,
  startScan,
} from '../../../tests/support/documentSteps';
import { renderApp } from '../../../tests/support/renderApp';
import { chooseOption, pressButton } from '../../../tests/support/steps';

const countPages = () => screen.queryAllByText(/^Page \d+$/).length;

/** Returns the names of the sample pages in the saved PDF, in order. */
function listSavedPages(services) {
  const { html } = readFakePdf(services.files, listPdfUris(services)[0]);
  const names = Object.keys(samplePages);
  return [...html.matchAll(/base64,([^"]+)/g)].map(([, base64]) =>
    names.find((name) => samplePages[name].base64 === base64),
  );
}

test('saves the title, the category and a thumbnail of the first page', async () => {
  const { getServerRecords } = await renderApp();

  await startScan();
  await chooseOption('Passport');
  await savePdf('  Stamps ');

  expect(getServerRecords('documents')).toMatchObject([
    { title: 'Stamps', category: 'PASSPORT', thumbnailBase64: samplePages.stamps.base64 },
  ]);
});

test('saves the pages as they were added, moved and removed', async () => {
  const { services } = await renderApp();
  await startScan();
  services.scanner.pages = [samplePages.card];

  await pressButton('Add pages');
  await pressButton('Move page 3 up');
  await pressButton('Remove page 1');
  await savePdf('Scan');

  expect(listSavedPages(services)).toEqual(['card', 'letter']);
});

test('Undo puts a removed page back at its index', async () => {
  const { services } = await renderApp();
  await startScan();

  await pressButton('Remove page 1');
  await pressButton('Undo');
  await savePdf('Scan');

  expect(listSavedPages(services)).toEqual(['stamps', 'letter']);
});

test('asks for a title', async () => {
  const { services } = await renderApp();

  await scanDocument('  ');

  expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
  expect(listPdfUris(services)).toEqual([]);
});

test('removes the scanned images after a save', async () => {
  const { services } = await renderApp();

  await scanDocument('Scan');

  expect(services.scanner.imageCount).toBe(0);
});

test('removes the scanned images once the user confirms leaving', async () => {
  const { services } = await renderApp();
  await startScan();

  await pressButton('Back');
  expect(services.scanner.imageCount).toBe(2);
  await pressButton('Discard');

  expect(services.scanner.imageCount).toBe(0);
});

test('returns to Documents when the scanner is cancelled', async () => {
  const { services } = await renderApp();
  services.scanner.pages = [];

  await startScan();

  expect(screen.getByText('No documents scanned yet.')).toBeOnTheScreen();
});

test('offers Settings when the camera is denied', async () => {
  const { services } = await renderApp();
  services.scanner.mode = 'denied';

  await startScan();
  await pressButton('Open Settings');

  expect(screen.getByText('Allow the camera to scan')).toBeOnTheScreen();
  expect(services.links.openSettingsCount).toBe(1);
});

test('Retry opens a scanner that failed before', async () => {
  const { services } = await renderApp();
  services.scanner.mode = 'unavailable';
  await startScan();
  expect(screen.getByText('Couldn’t scan')).toBeOnTheScreen();

  services.scanner.mode = 'granted';
  await pressButton('Retry');

  expect(countPages()).toBe(2);
});

test('keeps 21 pages, and saves them once one is removed', async () => {
  const { services } = await renderApp();
  services.scanner.pages = Array(21).fill(samplePages.letter);
  await startScan();
  expect(screen.getByText(/up to 20 pages/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save PDF' })).toBeDisabled();

  await pressButton('Remove page 21');
  await savePdf('Logbook');

  expect(screen.getByText(/^20 pages/)).toBeOnTheScreen();
});

test.each([
  [
    'a PDF over 25 MB',
    /larger than 25 MB/,
    'printer',
    { minimumSizeBytes: MAX_DOCUMENT_BYTES + 1 },
  ],
  ['a full disk', /out of space/, 'files', { isDiskFull: true }],
  ['a failed write of the record', /out of space/, 'storage', { shouldFailWrites: true }],
  ['a printer error', /Couldn’t create the PDF/, 'printer', { shouldFail: true }],
])(
  '%s is explained, keeps the pages and leaves no document',
  async (_name, message, service, fault) => {
    const { services, getServerRecords } = await renderApp();
    Object.assign(services[service], fault);

    await scanDocument('Scan');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(countPages()).toBe(2);
    expect(listPdfUris(services)).toEqual([]);
    expect(getServerRecords('documents')).toEqual([]);
  },
);
