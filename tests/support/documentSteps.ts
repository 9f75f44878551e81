import { readFakePdf } from '../../dev/fakes/fakePrinter';
import { printPdf } from './pdf/printPdf';
import { fillField, openTab, pressButton } from './steps';

export async function startScan() {
  await openTab('Documents');
  await pressButton('Scan');
}

export async function savePdf(title) {
  await fillField('Title', title);
  await pressButton('Save PDF');
}

/** Saves the fake scanner's pages and ends on the Documents tab. */
export async function scanDocument(title) {
  await startScan();
  await savePdf(title);
}

export async function openReports() {
  await openTab('More');
  await pressButton(/Reports/);
}

/** Prints the app's file at `uri` to a real PDF and reads it back. */
export function readPdf({ files }, uri) {
  return printPdf(readFakePdf(files, uri));
}

export function listPdfUris({ files }) {
  return [...files.contents.keys()].filter((uri) => uri.endsWith('.pdf'));
}
