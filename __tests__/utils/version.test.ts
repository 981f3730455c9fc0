import { isOlderVersion } from '../../src/utils/version';

it.each([
  ['1.2.0', '1.2.1', true],
  ['1.9.0', '1.10.0', true],
  ['1.2', '1.2.1', true],
  ['1.2', '1.2.0', false],
  ['1.2.0', '1.2.0', false],
  ['2.0.0', '1.9.9', false],
])('isOlderVersion(%j, %j) returns %j', (version, minimumVersion, expected) => {
  expect(isOlderVersion(version, minimumVersion)).toBe(expected);
});
