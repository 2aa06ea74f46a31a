import { expect, test } from 'vitest';

import { CRISIS_DIRECTORY, matchCountry } from './crisisDirectory';
import { createPhoneUrl, isPhoneNumber } from './phoneNumber';

test.each([
  ['000', 'tel:000'],
  ['0800 111 0 111', 'tel:08001110111'],
  ['+49 (0)30 / 123-456', 'tel:+4930123456'],
  ['(020) 7946.0000', 'tel:02079460000'],
  ['\u202a+44 7700\u00a0900\u2011123\u202c', 'tel:+447700900123'],
])('dials %s as %s', (number, expectedUrl) => {
  expect(createPhoneUrl('call', number)).toBe(expectedUrl);
});

test.each(['', '12', 'mum', '*#06#', '123;456', '1234567890123456'])('"%s" is not a phone number', (text) => {
  expect(isPhoneNumber(text)).toBe(false);
});

test('every number in the directory can be dialled', () => {
  const numbers = Object.values(CRISIS_DIRECTORY).flatMap(({ emergencyNumbers, crisisLines }) => [
    ...emergencyNumbers,
    ...crisisLines.map(({ number }) => number),
  ]);

  expect(numbers.filter((number) => !isPhoneNumber(number))).toEqual([]);
});

test.each(['BR', null])('region %s gets no other country’s numbers', (regionCode) => {
  expect(matchCountry(regionCode)).toBe('other');
});
