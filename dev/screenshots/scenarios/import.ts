import type { Page } from 'playwright-core';

import type { Scenario } from '../scenario';
import { openTab, pressButton, scrollToText, waitForText } from '../steps';

const I94_HISTORY = `Row\tDATE\tTYPE\tLOCATION
1\t2025-11-18\tArrival\tSWE
2\t2025-07-29\tDeparture\tLOS
3\t2025-07-22\tArrival\tVCV
4\t2025-07-22\tArrival\tVCV
5\t2025-04-19\tDeparture\t840
6\t2025-04-15\tArrival\tPHY`;

const SPREADSHEET = `Left,Returned,Where,Reason
2025-05-02,2025-05-06,Detroit,Dentist
2025-09-11,2025-09-25,Mexico,Tourism
2026-11-20,2026-11-25,USA,Business`;

async function openImport(page: Page) {
  await openTab(page, 'Trips');
  await pressButton(page, 'Import trips');
}

async function pasteText(page: Page, text: string) {
  await openImport(page);
  await page.evaluate((copiedText) => (window.fakeServices.clipboard.text = copiedText), text);
  await pressButton(page, 'Paste what you copied');
}

async function importOneTrip(page: Page) {
  await pasteText(page, '2025-05-02 2025-05-06');
  await pressButton(page, 'Import 1 trip');
  await waitForText(page, '1 trip imported');
}

async function openReminder(page: Page) {
  await openTab(page, 'More');
  await pressButton(page, 'Return reminder');
}

export const scenarios: Scenario[] = [
  { name: 'import-start', steps: openImport },
  { name: 'import-not-text', steps: (page) => pasteText(page, '%PDF-1.7') },
  {
    name: 'import-personal-log',
    steps: (page) => pasteText(page, 'Departure: 2025-01-05\nReturn: 2025-01-20'),
  },
  { name: 'import-date-order', steps: (page) => pasteText(page, '03/04/2025,05/04/2025') },
  { name: 'import-review-i94', steps: (page) => pasteText(page, I94_HISTORY) },
  {
    name: 'import-review-long',
    steps: (page) =>
      pasteText(
        page,
        `${SPREADSHEET}\n${'2025-06-03,2025-06-03,USA,Trucking\n'.repeat(4000)}2019-01-01,2019-01-05`,
      ),
  },
  { name: 'import-review-unknown', steps: (page) => pasteText(page, SPREADSHEET) },
  {
    name: 'import-review-rows',
    async steps(page) {
      await pasteText(page, SPREADSHEET);
      await scrollToText(page, 'Mexico');
    },
  },
  {
    name: 'import-row-editor',
    async steps(page) {
      await pasteText(page, I94_HISTORY);
      await pressButton(page, 'This departure has no return');
    },
  },
  {
    name: 'import-unresolved',
    async steps(page) {
      await pasteText(page, I94_HISTORY);
      await pressButton(page, 'Import 2 trips');
    },
  },
  {
    name: 'import-too-early',
    async steps(page) {
      await pasteText(page, '2025-05-02,2025-05-06\n2025-07-22,\n2013-03-01,2013-06-01');
      await pressButton(page, 'Import 1 trip');
    },
  },
  { name: 'import-saved', steps: importOneTrip },
  {
    name: 'import-undo',
    async steps(page) {
      await importOneTrip(page);
      await pressButton(page, 'Done');
      await pressButton(page, 'Import trips');
      await waitForText(page, 'Your last import');
    },
  },
  { name: 'reminder-options', steps: openReminder },
  {
    name: 'reminder-denied',
    async steps(page) {
      await page.evaluate(() => (window.fakeServices.reminders.isPermissionGranted = false));
      await openReminder(page);
      await page.getByRole('radio', { name: 'After 3 days' }).click();
      await waitForText(page, 'Notifications are off');
    },
  },
];
