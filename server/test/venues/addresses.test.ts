import { expect, it } from 'vitest';
import {
  compareStreetAddresses,
  findBlockAddresses,
  parsePostcodes,
  parseStreetAddresses,
} from '../../src/venues/addresses.js';

it.each([
  ['418 SE Alder St.', '418 Southeast Alder Street, 97214', 'same'],
  ['61 W 34th St', '61 WEST 34 STREET', 'same'],
  ['90 Second Ave', '90 2 Avenue', 'same'],
  ['20-22 Oak Street', '20 Oak St', 'same'],
  ['1608 NE Broadway', '1608 Broadway', 'same'],
  ['12 rue de la Pluie', '12, Rue de la Pluie', 'same'],
  ['Lindenstr. 66', 'Lindenstraße 66, 10117', 'same'],
  ['7 Toegye-ro 20-gil', '서울특별시 중구 퇴계로20길 7, 1층', 'same'],
  ['418 Alder St', '420 Alder St', 'nearby'],
  ['418 Alder St', '918 Alder St', 'different'],
  ['418 Alder St', '418 Oak St', 'different'],
])('compares %s with %s as %s', (first, second, expected) => {
  const [firstAddress] = parseStreetAddresses(first);
  const [secondAddress] = parseStreetAddresses(second);

  expect(compareStreetAddresses(firstAddress, secondAddress)).toBe(expected);
});

it.each(['$12 at this place', '5 best street food stalls', '10 minutes from Oak Street'])(
  'finds no street address in "%s"',
  text => {
    expect(parseStreetAddresses(text)).toEqual([]);
  },
);

it.each([
  ['London E2 7AB', { code: 'E27AB', isPrecise: true }],
  ['Toronto, ON M4M 1A1', { code: 'M4M1A1', isPrecise: true }],
  ['Portland, OR 97214', { code: '97214', isPrecise: false }],
])('reads the postcode of %s', (text, expected) => {
  expect(parsePostcodes(text)).toMatchObject([expected]);
});

it('extends a Japanese address to the end of its line', () => {
  const text = 'Kissa Aoi, 4 Chome-10-5 Ginza, Tokyo\nOpen daily';

  const [{ start, end }] = findBlockAddresses(text);

  expect(text.slice(start, end)).toBe('4 Chome-10-5 Ginza, Tokyo');
});
