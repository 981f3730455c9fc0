// A calendar date is a `YYYY-MM-DD` string. It is built from local date parts,
// because `toISOString` gives the previous day before 07:00 in Laos.

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function toCalendarDate(date: Date): string {
  const month = padTwoDigits(date.getMonth() + 1);
  return `${date.getFullYear()}-${month}-${padTwoDigits(date.getDate())}`;
}

/** Returns local noon, which stays on the same day across daylight saving changes. */
export function parseCalendarDate(calendarDate: string): Date {
  const [year, month, day] = calendarDate.split('-');
  return new Date(Number(year), Number(month) - 1, Number(day), 12);
}

export function getToday(): string {
  return toCalendarDate(new Date());
}

/** 29 February becomes 28 February in a common year. */
export function addYears(calendarDate: string, yearCount: number): string {
  const date = parseCalendarDate(calendarDate);
  const month = date.getMonth();
  date.setFullYear(date.getFullYear() + yearCount);
  if (date.getMonth() !== month) {
    date.setDate(0);
  }
  return toCalendarDate(date);
}
