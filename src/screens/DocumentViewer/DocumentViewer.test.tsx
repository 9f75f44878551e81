import { act, screen } from '@testing-library/react-native';

import { listPdfUris, scanDocument } from '../../../tests/support/documentSteps';
import { advanceTime, renderApp } from '../../../tests/support/renderApp';
import { chooseOption, fillField, openTab, pressButton } from '../../../tests/support/steps';

const openDocument = () => pressButton(/Stamps/);

async function renderWithDocument(options) {
  const app = await renderApp(options);
  await scanDocument('Stamps');
  return app;
}

/** The record is synced and the PDF is in the store only, as on a second phone. */
async function renderWithRemoteDocument(options) {
  const app = await renderWithDocument(options);
  app.services.files.remove(listPdfUris(app.services)[0]);
  return app;
}

test('opens the PDF after an update has moved the app’s directory', async () => {
  const PdfView = jest.fn(() => null);
  const { services, restart } = await renderWithDocument({ services: { pdfViewer: { PdfView } } });
  const [oldUri] = listPdfUris(services);
  const newUri = oldUri.replace('memory://app', 'memory://updated');
  await services.files.move(oldUri, newUri);
  services.files.getUri = (relativePath) => `memory://updated/${relativePath}`;
  await restart();

  await openTab('Documents');
  await openDocument();

  expect(PdfView.mock.lastCall[0].source).toBe(newUri);
});

test('still offers Share when the viewer cannot draw the PDF', async () => {
  const PdfView = jest.fn(() => null);
  await renderWithDocument({ services: { pdfViewer: { PdfView } } });
  await openDocument();

  act(() => PdfView.mock.lastCall[0].onError());

  expect(screen.getByText('Couldn’t show the document')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
});

test('says when sharing fails', async () => {
  const { services } = await renderWithDocument();
  services.shareSheet.shouldFail = true;

  await openDocument();
  await pressButton('Share');

  expect(screen.getByText(/Couldn’t share the PDF/)).toBeOnTheScreen();
});

test('a rename changes the title and category, and keeps remotePath', async () => {
  const { getServerRecords } = await renderWithDocument();
  await openDocument();

  await pressButton('Rename');
  await fillField('Title', 'Visa');
  await chooseOption('Passport');
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Visa' })).toBeOnTheScreen();
  expect(getServerRecords('documents')).toMatchObject([
    { title: 'Visa', category: 'PASSPORT', remotePath: expect.any(String) },
  ]);
});

test('going back from an unsaved rename asks first, then returns to the pages', async () => {
  await renderWithDocument();
  await openDocument();
  await pressButton('Rename');
  await fillField('Title', 'Visa');

  await pressButton('Back');
  await pressButton('Discard');

  expect(screen.getByRole('heading', { name: 'Stamps' })).toBeOnTheScreen();
});

test('a confirmed deletion removes the document, its PDF and its shared copy', async () => {
  const { services } = await renderWithDocument();
  await openDocument();
  await pressButton('Share');

  await pressButton('Delete document');
  expect(listPdfUris(services)).toHaveLength(1);
  await pressButton('Delete');

  expect(screen.getByText('No documents scanned yet.')).toBeOnTheScreen();
  expect(listPdfUris(services)).toEqual([]);
  expect(services.shareSheet.hasSharedFile).toBe(false);
});

test('deleting the account during an upload leaves no file', async () => {
  const { services } = await renderWithDocument({
    beforeStart: ({ documentStore }) => (documentStore.delayMs = 60_000),
  });
  await openDocument();
  await pressButton('Share');
  await pressButton('Back');

  await openTab('More');
  await pressButton(/Delete account/);
  await fillField('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete my account');
  await advanceTime(60_000);

  expect([...services.files.contents.keys()]).toEqual([]);
  expect(services.shareSheet.hasSharedFile).toBe(false);
});

describe('on a phone without the PDF', () => {
  test('shows the progress of the download, then the pages', async () => {
    const { services } = await renderWithRemoteDocument();
    services.documentStore.delayMs = 5000;

    await openDocument();
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
    await advanceTime(5000);

    expect(screen.getByText('Page 1 of 2')).toBeOnTheScreen();
  });

  test('says that it is offline, and downloads on reconnecting', async () => {
    const { services } = await renderWithRemoteDocument();
    act(() => services.network.setOnline(false));
    await openDocument();
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();

    act(() => services.network.setOnline(true));
    await advanceTime(0);

    expect(screen.getByText('Page 1 of 2')).toBeOnTheScreen();
  });

  test('Retry repeats a failed download', async () => {
    const { services } = await renderWithRemoteDocument();
    services.documentStore.shouldFail = true;
    await openDocument();
    expect(screen.getByText('Couldn’t download the document')).toBeOnTheScreen();

    services.documentStore.shouldFail = false;
    await pressButton('Retry');

    expect(screen.getByText('Page 1 of 2')).toBeOnTheScreen();
  });

  test('says that the other phone has not uploaded it', async () => {
    const { services } = await renderWithRemoteDocument({
      beforeStart: ({ documentStore }) => (documentStore.shouldFail = true),
    });
    services.documentStore.shouldFail = false;

    await openDocument();

    expect(screen.getByText(/Open the app on the phone that saved/)).toBeOnTheScreen();
  });

  test('says that the disk is full', async () => {
    const { services } = await renderWithRemoteDocument();
    services.files.isDiskFull = true;

    await openDocument();

    expect(screen.getByText('Your phone is out of space')).toBeOnTheScreen();
  });
});
