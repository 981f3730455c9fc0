import { groupDigits } from './format';
import { convertLaoDigits, extractDigits } from './typedInput';

function isOneDigitLonger(longer: string, shorter: string): boolean {
  return (
    longer.length === shorter.length + 1 &&
    Array.from(longer).some(
      (_, index) =>
        longer.slice(0, index) + longer.slice(index + 1) === shorter,
    )
  );
}

/** Regroups after a typed or deleted digit. Other edits, such as a paste, stay as entered. */
export function regroupAmount(text: string, previousText: string): string {
  const digits = extractDigits(text);
  const previousDigits = extractDigits(previousText);
  const wasGrouped = previousText === groupDigits(previousDigits);
  if (!wasGrouped || /[^\d,]/.test(convertLaoDigits(text))) {
    return text;
  }
  const isCommaDeleted =
    digits === previousDigits && text.length < previousText.length;
  const isDigitTyped =
    isOneDigitLonger(digits, previousDigits) &&
    text.length <= previousText.length + 1;
  const isDigitDeleted = isOneDigitLonger(previousDigits, digits);
  return isCommaDeleted || isDigitTyped || isDigitDeleted
    ? groupDigits(digits)
    : text;
}
