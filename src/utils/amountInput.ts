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
  const isDigitEdited =
    isOneDigitLonger(digits, previousDigits) ||
    isOneDigitLonger(previousDigits, digits);
  return isCommaDeleted || isDigitEdited ? groupDigits(digits) : text;
}
