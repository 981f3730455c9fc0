import { padTwoDigits } from './calendarDate';
import { hasLetter } from './typedInput';

// These vowels are written before the consonant that starts the syllable.
const LAO_LEADING_VOWELS = /^[ເແໂໃໄ]+/;
const NAME_TITLE = /^(ທ້າວ|ນາງ|mr|mrs|ms|miss|.{1,3}\.)$/i;

export function groupDigits(digits: string): string {
  return digits.replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatNumber(value: number): string {
  return String(value).replace(/^\d+/, groupDigits);
}

export function formatAmount(amount: number): string {
  return `${formatNumber(amount)} LAK`;
}

export function formatAmountRange(minimum: number, maximum: number): string {
  return `${formatNumber(minimum)} – ${formatAmount(maximum)}`;
}

export function formatApr(apr: string | number): string {
  return `${Number(apr)}%`;
}

export function formatTime(date: Date): string {
  return `${padTwoDigits(date.getHours())}:${padTwoDigits(date.getMinutes())}`;
}

export function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${padTwoDigits(seconds % 60)}`;
}

/** Groups the digits of a phone number and leaves an email address as it is. */
export function formatIdentifier(identifier: string): string {
  return identifier.replace(/^\+856(\d{2})(\d{3,4})(\d{4})$/, '+856 $1 $2 $3');
}

/** Returns the text for an input that shows +856 as its prefix. */
export function formatLocalPhoneNumber(phoneNumber: string): string {
  return formatIdentifier(phoneNumber).replace('+856 ', '');
}

function splitName(fullName: string): string[] {
  const words = fullName.split(/\s+/).filter(hasLetter);
  const names = words.filter(word => !NAME_TITLE.test(word));
  return names.length > 0 ? names : words;
}

export function getGivenName(fullName: string): string {
  return splitName(fullName)[0] ?? fullName;
}

export function getInitials(fullName: string): string {
  return splitName(fullName)
    .slice(0, 2)
    .map(name => Array.from(name.replace(LAO_LEADING_VOWELS, ''))[0])
    .join('')
    .toUpperCase();
}
