import { parseTravelHistory } from '.';

const TRIP = { departureDate: '2023-01-05', returnDate: '2023-03-02' };
const DATES = '2023-01-05,2023-03-02';
const THREE_DATES = '2023-01-05,2023-01-06,2023-03-02';
const LEGS = 'YYZ,DEL,2023-01-05,2023-01-06\nDEL,YYZ,2023-03-01,2023-03-02';

test.each([
  `Left Canada,Arrived in India,Came home\n${THREE_DATES}`,
  `Departure Date,Arrival Date,Home Date\n${THREE_DATES}`,
  `Departure,Stopover,Return\n${THREE_DATES}`,
  `Departure,Return,Visa expiry\n${DATES},2028-01-01`,
  `Booked on,From,To,Last updated\n2022-11-01,${DATES},2024-01-01`,
  `Departure,Arrival,Country\n${DATES},India`,
  `Flight,From,To,Departure,Return\nAC42,YYZ,DEL,${DATES}`,
  `Left,Returned,Days in Canada\n${DATES},120`,
  `From,To,Days outside Canada\n${DATES},55`,
])('reads the whole trip in %j', (text) => {
  expect(parseTravelHistory(text)).toMatchObject({ trips: [TRIP], problems: [] });
});

test.each([
  ['Retrun', `Departure,Arrival,Retrun\n${THREE_DATES}`],
  ['Flew', `Flew,Left Delhi,Back\n${THREE_DATES}`],
])('refuses a date outside the trip and names its column, %s', (header, text) => {
  expect(parseTravelHistory(text)).toMatchObject({
    rows: [],
    problems: [{ code: 'unusedDateColumn', header, rowNumber: 2 }],
  });
});

test.each([
  ['unclearColumns', 'Left Canada,Arrived in India\n2023-01-05,2023-01-06'],
  ['unclearColumns', 'Departure date,Arrival date at destination\n2023-01-05,2023-01-06'],
  ['travelLegs', 'Flight,Departure,Arrival\nAC42,2023-01-05,2023-01-06'],
  ['travelLegs', `From,To,Departure,Arrival\n${LEGS}`],
  ['travelLegs', LEGS],
  ['travelLegs', 'Departure,Arrival,Destination\n2023-03-01,2023-03-02,Toronto'],
  ['staysInCanada', `From,To,Days in Canada\n${DATES},57`],
  ['staysInCanada', `Du;Au;Jours au Canada\n2023-01-05;2023-03-02;57`],
  ['staysInCanada', `My stays in Canada\n${DATES}`],
  ['staysInCanada', `From,To,Country\n${DATES},Canada\n2023-03-02,2023-04-01,India`],
])('gives %s for %j', (code, text) => {
  expect(parseTravelHistory(text)).toMatchObject({ rows: [], problems: [{ code }] });
});
