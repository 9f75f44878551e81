import { maskDate, maskTime } from './inputMasks';

function typeKeys(keys, applyMask) {
  return [...keys].reduce((text, key) => applyMask(text + key), '');
}

test.each(['20240531', '2024-05-31', '2024/05/31'])('typing %s gives a date', (keys) => {
  expect(typeKeys(keys, maskDate)).toBe('2024-05-31');
});

test('pasting eight digits gives a date', () => {
  expect(maskDate('20240531')).toBe('2024-05-31');
});

test('deleting a digit of the month leaves the day as it is', () => {
  expect(maskDate('2024-0-31')).toBe('2024-0-31');
});

test.each([
  ['1730', '17:30'],
  ['930', '09:30'],
  ['9:30', '09:30'],
])('typing %s gives the time %s', (keys, expectedTime) => {
  expect(typeKeys(keys, maskTime)).toBe(expectedTime);
});
