import { screen } from '@testing-library/react-native';

import { listPdfUris, scanDocument } from '../../../tests/support/documentSteps';
import { createProfile, createTrip } from '../../../tests/support/factories';
import { advanceTime, renderApp, TEST_USER } from '../../../tests/support/renderApp';
import { expectEligibleDays, pressButton } from '../../../tests/support/steps';

const MANIFEST_KEY = `accounts/${TEST_USER.id}/manifest`;
const RECOVERY_LABEL = 'Download my records again';
const records = { profile: [createProfile()], trips: [createTrip()] };

function corruptManifest({ storage }) {
  storage.values.set(MANIFEST_KEY, '{');
}

const renderCorruptPhone = () => renderApp({ records, beforeStart: corruptManifest });

async function openConfirmation() {
  await pressButton('Retry');
  await pressButton(RECOVERY_LABEL);
}

async function recoverRecords() {
  await openConfirmation();
  await pressButton('Replace');
  await advanceTime(1000);
}

test('the download is not offered before a Retry has failed', async () => {
  await renderCorruptPhone();
  expect(screen.getByText('Couldn’t open your records')).toBeOnTheScreen();
  expect(screen.queryByText(RECOVERY_LABEL)).toBeNull();
});

test('the confirmation says that unsynced changes are lost', async () => {
  await renderCorruptPhone();
  await openConfirmation();
  expect(screen.getByText(/Changes that haven’t synced will be lost/)).toBeOnTheScreen();
});

test('Cancel erases nothing', async () => {
  const { services } = await renderCorruptPhone();
  const storedValues = new Map(services.storage.values);
  await openConfirmation();
  await pressButton('Cancel');
  expect(services.storage.values).toEqual(storedValues);
});

test('the download restores the account’s count', async () => {
  await renderCorruptPhone();
  await recoverRecords();
  expectEligibleDays('1,093');
});

test('the download keeps local PDFs', async () => {
  const { services, restart } = await renderApp();
  await scanDocument('Passport');
  await advanceTime(5000);
  const [pdfUri] = listPdfUris(services);
  corruptManifest(services);
  await restart();

  await recoverRecords();

  expectEligibleDays('1,096');
  expect(services.files.exists(pdfUri)).toBe(true);
});

test('unsynced changes are kept if the storage has become readable', async () => {
  const { services, restart } = await renderApp();
  services.remoteDatabase.setMode('FAILING');
  await pressButton('USA Entry');
  services.storage.shouldFailReads = true;
  await restart();
  await openConfirmation();

  services.storage.shouldFailReads = false;
  await pressButton('Replace');

  expect(screen.getByRole('button', { name: 'Canada Return' })).toBeOnTheScreen();
});

test('storage that cannot be listed is reported and not erased', async () => {
  const { services } = await renderApp({
    beforeStart: ({ storage }) => void (storage.shouldFailReads = true),
  });
  await recoverRecords();
  expect(screen.getByText(/storage isn’t responding/)).toBeOnTheScreen();
  expect(services.storage.values.has(MANIFEST_KEY)).toBe(true);
});

test('a newer format with another layout asks for an update and offers no download', async () => {
  const manifest = JSON.stringify({ header: { _persist: { version: 2 } }, tables: [] });
  await renderApp({
    beforeStart: ({ storage }) => void storage.values.set(MANIFEST_KEY, manifest),
  });
  await pressButton('Retry');
  expect(screen.getByText(/saved by a newer version of the app/)).toBeOnTheScreen();
  expect(screen.queryByText(RECOVERY_LABEL)).toBeNull();
});
