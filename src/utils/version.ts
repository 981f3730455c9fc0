export function isOlderVersion(
  version: string,
  minimumVersion: string,
): boolean {
  const parts = version.split('.').map(Number);
  const firstDifference = minimumVersion
    .split('.')
    .map((part, index) => (parts[index] ?? 0) - Number(part))
    .find(difference => difference !== 0);
  return firstDifference !== undefined && firstDifference < 0;
}
