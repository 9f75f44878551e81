import { screen } from '@testing-library/react-native';

import { createProfile } from '../../../tests/support/factories';
import { renderApp } from '../../../tests/support/renderApp';
import { chooseOption, fillField, openTab, pressButton } from '../../../tests/support/steps';

const documents = [
  ['Québec boarding pass', 'TRAVEL'],
  ['Passport stamps', 'PASSPORT'],
  ['November logbook', 'WORK'],
].map(([title, category], index) => ({
  id: `document-${index}`,
  title,
  category,
  pageCount: 1,
  sizeBytes: 1000,
  thumbnailBase64: null,
  remotePath: null,
  createdAt: `2024-01-0${index + 1}T09:00:00-05:00`,
}));

function listTitles() {
  const pattern = new RegExp(documents.map(({ title }) => title).join('|'));
  return screen.queryAllByText(pattern).map(({ props }) => props.children);
}

async function openDocuments() {
  await renderApp({ records: { profile: [createProfile()], documents } });
  await openTab('Documents');
}

test('lists the newest document first', async () => {
  await openDocuments();

  expect(listTitles()).toEqual(['November logbook', 'Passport stamps', 'Québec boarding pass']);
});

test('filters by category', async () => {
  await openDocuments();

  await chooseOption('Work');

  expect(listTitles()).toEqual(['November logbook']);
});

test('searches titles by words in any order, without accents', async () => {
  await openDocuments();

  await pressButton('Search documents');
  await fillField('Search documents', 'pass QUEBEC');

  expect(listTitles()).toEqual(['Québec boarding pass']);
});

test('offers to show all documents when none matches', async () => {
  await openDocuments();
  await chooseOption('PR card');
  expect(screen.getByText('No matching documents')).toBeOnTheScreen();

  await pressButton('Show all');

  expect(listTitles()).toHaveLength(3);
});
