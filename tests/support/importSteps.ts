import { advanceTime, renderApp } from './renderApp';
import { openTab, pressButton } from './steps';

export const TWO_TRIPS = 'Left,Returned\n2023-05-01,2023-05-05\n2023-06-01,2023-06-12';

export async function openImport(options) {
  const app = await renderApp(options);
  await openTab('Trips');
  await pressButton('Import trips');
  return app;
}

export async function pasteText(text, options) {
  const app = await openImport(options);
  app.services.clipboard.text = text;
  await pressButton(/Paste what you copied/);
  return app;
}

export async function getSyncedTrips({ getServerRecords }) {
  await advanceTime(5000);
  return getServerRecords('trips');
}
