import fc from 'fast-check';
import {
  formatAmount,
  formatApr,
  formatIdentifier,
  formatNumber,
  getGivenName,
  getInitials,
} from '../../src/utils/format';
import { parseAmount } from '../../src/utils/typedInput';
import { PROPERTY_OPTIONS } from '../support/properties';

it.each([
  [0, '0 LAK'],
  [999, '999 LAK'],
  [25_000_000, '25,000,000 LAK'],
])('formatAmount(%d) returns %s', (amount, expected) => {
  expect(formatAmount(amount)).toBe(expected);
});

it('formatAmount returns text that parses to the same amount', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 999_999_999_999 }), amount => {
      expect(parseAmount(formatAmount(amount))).toBe(amount);
    }),
    PROPERTY_OPTIONS,
  );
});

it('formatNumber groups only the whole part', () => {
  expect(formatNumber(3200.75)).toBe('3,200.75');
});

it.each([
  ['30.00', '30%'],
  ['28.75', '28.75%'],
])('formatApr(%j) returns %j', (apr, expected) => {
  expect(formatApr(apr)).toBe(expected);
});

it.each([
  ['+8562055551234', '+856 20 5555 1234'],
  ['+856305551234', '+856 30 555 1234'],
  ['noy@example.la', 'noy@example.la'],
])('formatIdentifier(%j) returns %j', (identifier, expected) => {
  expect(formatIdentifier(identifier)).toBe(expected);
});

it.each([
  ['Noy Phommachanh', 'Noy'],
  ['ນາງ ມາລີ ວົງສາ', 'ມາລີ'],
  ['ນ. ມາລີ', 'ມາລີ'],
  ['ນາງ', 'ນາງ'],
])('getGivenName(%j) returns %j', (fullName, expected) => {
  expect(getGivenName(fullName)).toBe(expected);
});

it.each([
  ['Mrs noy phommachanh', 'NP'],
  ['ແກ້ວ ໄຊຍະວົງ', 'ກຊ'],
])('getInitials(%j) returns %j', (fullName, expected) => {
  expect(getInitials(fullName)).toBe(expected);
});
