import type { Page } from 'playwright-core';

import type { Report } from '@/domain/records/report';
import type { ScannedDocument } from '@/domain/records/scannedDocument';

import samplePages from '../../fakes/samplePages.json';
import { createScenarioProfile } from '../records';
import type { Scenario, ScenarioStart } from '../scenario';
import { fillField, openTab, pressButton, scrollToText, waitForText } from '../steps';

function createDocument(id: string, date: string, fields: Partial<ScannedDocument>) {
  return {
    id,
    title: 'Passport stamps',
    category: 'PASSPORT',
    pageCount: 6,
    sizeBytes: 1000,
    thumbnailBase64: samplePages.stamps.base64,
    remotePath: `users/traveller/documents/${id}`,
    createdAt: `${date}T10:00:00-05:00`,
    ...fields,
  } satisfies ScannedDocument;
}

const documents = [
  createDocument('stamps', '2026-12-07', {}),
  createDocument('letter', '2026-12-01', {
    title: 'Employer letter confirming cross-border routes',
    category: 'WORK',
    pageCount: 1,
    thumbnailBase64: samplePages.letter.base64,
    remotePath: null,
  }),
  createDocument('card', '2026-05-02', {
    title: 'PR card',
    category: 'PR_CARD',
    pageCount: 2,
    thumbnailBase64: samplePages.card.base64,
  }),
  createDocument('report', '2026-01-05', {
    title: 'Travel report, Jan 1 – Dec 31, 2025',
    category: 'TRAVEL',
    pageCount: 2,
    thumbnailBase64: null,
  }),
];

const pastReport: Report = {
  id: 'report',
  rangeStart: '2025-01-01',
  rangeEnd: '2025-12-31',
  eligibleDays: 318,
  absenceDays: 13,
  generatedAt: '2026-01-05T10:00:00-05:00',
  documentId: 'report',
};

const start: ScenarioStart = { records: { documents, reports: [pastReport] } };

function createScenario(name: string, steps: Scenario['steps'], scenarioStart = start): Scenario {
  return { name, start: scenarioStart, steps };
}

async function startScan(page: Page) {
  await openTab(page, 'Documents');
  await pressButton(page, 'Scan');
}

async function saveScan(page: Page) {
  await startScan(page);
  await fillField(page, 'Title', 'Entry stamps');
  await pressButton(page, 'Save PDF');
}

async function openNewDocument(page: Page) {
  await saveScan(page);
  await pressButton(page, 'Entry stamps');
}

async function openRemoteDocument(page: Page) {
  await openTab(page, 'Documents');
  await pressButton(page, 'Passport stamps');
}

async function openReports(page: Page) {
  await openTab(page, 'More');
  await pressButton(page, 'Reports');
}

export const scenarios: Scenario[] = [
  createScenario('documents-grid', (page) => openTab(page, 'Documents')),
  createScenario('documents-empty', (page) => openTab(page, 'Documents'), {}),
  createScenario('documents-no-match', async (page) => {
    await openTab(page, 'Documents');
    await pressButton(page, 'Search documents');
    await fillField(page, 'Search documents', 'visa');
  }),
  createScenario('scan-review', startScan),
  createScenario('scan-denied', async (page) => {
    await page.evaluate(() => (window.fakeServices.scanner.mode = 'denied'));
    await startScan(page);
  }),
  createScenario('scan-disk-full', async (page) => {
    await page.evaluate(() => (window.fakeServices.files.isDiskFull = true));
    await saveScan(page);
    await waitForText(page, 'out of space');
  }),
  createScenario('viewer-pages', openNewDocument),
  createScenario('viewer-rename', async (page) => {
    await openRemoteDocument(page);
    await pressButton(page, 'Rename');
  }),
  createScenario('viewer-delete', async (page) => {
    await openRemoteDocument(page);
    await pressButton(page, 'Delete document');
  }),
  createScenario('viewer-downloading', async (page) => {
    await page.evaluate(() => {
      const { documentStore, files } = window.fakeServices;
      documentStore.delayMs = 60_000;
      const uri = files.getUri('users/traveller/documents/stamps.remote');
      files.appendBytes(uri, new Uint8Array(1000));
    });
    await openRemoteDocument(page);
    await waitForText(page, '50%');
  }),
  createScenario('viewer-offline', openRemoteDocument, { ...start, isOffline: true }),
  createScenario('viewer-failed', async (page) => {
    await page.evaluate(() => (window.fakeServices.documentStore.shouldFail = true));
    await openRemoteDocument(page);
  }),
  createScenario('reports-default', openReports),
  createScenario('reports-empty', openReports, {
    account: 'new',
    records: { profile: [createScenarioProfile({})] },
  }),
  createScenario('reports-custom', async (page) => {
    await openReports(page);
    await fillField(page, 'From', '20260101');
    await scrollToText(page, 'In Documents');
  }),
  createScenario('reports-invalid', async (page) => {
    await openReports(page);
    await fillField(page, 'To', '20200101');
  }),
  createScenario('reports-saved', async (page) => {
    await openReports(page);
    await pressButton(page, 'Save to Documents');
    await pressButton(page, 'Open');
  }),
];
