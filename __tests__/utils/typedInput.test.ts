import {
  countCodePoints,
  normalizeForSearch,
  parseAmount,
  parseEmail,
  parseMeasurement,
  parseName,
  parsePhoneNumber,
} from '../../src/utils/typedInput';
import inputCases from '../../test-data/input-cases.json';

it.each(inputCases.phoneNumber)(
  'parsePhoneNumber($input) returns $expected',
  ({ input, expected }) => {
    expect(parsePhoneNumber(input)).toBe(expected);
  },
);

it.each(inputCases.amount)(
  'parseAmount($input) returns $expected',
  ({ input, expected }) => {
    expect(parseAmount(input)).toBe(expected);
  },
);

it.each(inputCases.weightOrArea)(
  'parseMeasurement($input) returns $expected',
  ({ input, expected }) => {
    expect(parseMeasurement(input)).toBe(expected);
  },
);

it.each(inputCases.fullName)(
  'parseName($input) returns $expected',
  ({ input, expected }) => {
    expect(parseName(input)).toBe(expected);
  },
);

it.each([
  [' Noy@Example.LA ', 'noy@example.la'],
  ['noy+loan໑@mail.example.com', 'noy+loan1@mail.example.com'],
  ['noy@example', null],
  ['noy..p@example.com', null],
  ['noy p@example.com', null],
])('parseEmail(%j) returns %j', (input, expected) => {
  expect(parseEmail(input)).toBe(expected);
});

it.each([
  ['letter case', 'PAKSE', 'pakse'],
  ['U+200B', 'ປາກ\u200bເຊ', 'ປາກເຊ'],
  ['U+0ECD U+0EB2 in place of U+0EB3', 'ຈ\u0ecd\u0eb2', 'ຈ\u0eb3'],
  ['two U+0EC0 in place of U+0EC1', '\u0ec0\u0ec0ກ', '\u0ec1ກ'],
])('normalizeForSearch ignores %s', (_difference, input, expected) => {
  expect(normalizeForSearch(input)).toBe(expected);
});

it('countCodePoints counts a surrogate pair once', () => {
  expect(countCodePoints('ກ🌾')).toBe(2);
});
