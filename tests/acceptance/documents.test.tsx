import { screen } from '@testing-library/react-native';

import { readPdf, scanDocument } from '../support/documentSteps';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/steps';

test('check 10: a scan of 2 pages appears in Documents and is shared as a 2-page PDF', async () => {
  const { services } = await renderApp();

  await scanDocument('Passport stamps');
  expect(screen.getByText('2 pages · Mar 1, 2024')).toBeOnTheScreen();
  await pressButton(/Passport stamps/);
  await pressButton('Share');

  const { sharedPdfs } = services.shareSheet;
  expect(sharedPdfs).toMatchObject([{ fileName: 'Passport stamps.pdf' }]);
  const { pages } = readPdf(services, sharedPdfs[0].uri);
  expect(pages.map(({ images }) => images.length)).toEqual([1, 1]);
});
