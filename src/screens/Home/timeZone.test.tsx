import { advanceTime, renderApp } from '../../../tests/support/renderApp';
import { expectEligibleDays, pressButton } from '../../../tests/support/steps';

test('a tap after a change of time zone has that zone’s date and offset', async () => {
  const { services, getServerRecords } = await renderApp({ now: '2024-03-02T01:30:00-05:00' });
  services.clock.timeZone = 'America/Vancouver';
  await pressButton('USA Entry');
  await advanceTime(1000);
  expect(getServerRecords('trips')).toMatchObject([{ departureAt: '2024-03-01T22:30:00-08:00' }]);
});

test('the count follows the date of the new time zone', async () => {
  const { services } = await renderApp({ now: '2024-03-02T01:30:00-05:00' });
  services.clock.timeZone = 'America/Vancouver';
  await advanceTime(60_000);
  expectEligibleDays('1,096');
});
