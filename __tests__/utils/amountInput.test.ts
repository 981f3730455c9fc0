import fc from 'fast-check';
import { regroupAmount } from '../../src/utils/amountInput';
import { PROPERTY_OPTIONS } from '../support/properties';

it.each([
  ['a typed digit', '500', '5000', '5,000'],
  ['a typed Lao digit', '500', '500໐', '5,000'],
  ['a digit typed in the middle', '500,000', '5100,000', '5,100,000'],
  [
    'a digit typed before the last regrouping reached the input',
    '1,000',
    '10000',
    '10,000',
  ],
  ['a deleted digit', '5,000,000', '5,000,00', '500,000'],
  ['a deleted comma', '5,000', '5000', '5,000'],
  ['the deletion of the only digit', '5', '', ''],
])('regroups after %s', (_edit, previousText, text, expected) => {
  expect(regroupAmount(text, previousText)).toBe(expected);
});

it.each([
  ['a pasted amount', '', '5.000.000'],
  ['a pasted decimal', '', '5,000,000.50'],
  ['a pasted decimal that adds one digit', '5', '5,5'],
  ['a typed separator', '5', '5,'],
  ['a digit typed after a separator', '5.', '5.5'],
])('leaves %s as entered', (_edit, previousText, text) => {
  expect(regroupAmount(text, previousText)).toBe(text);
});

it('groups any amount that is typed one digit at a time', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 999_999_999_999 }), amount => {
      const text = Array.from(String(amount)).reduce(
        (previousText, digit) =>
          regroupAmount(previousText + digit, previousText),
        '',
      );

      expect(text).toBe(amount.toLocaleString('en-US'));
    }),
    PROPERTY_OPTIONS,
  );
});
