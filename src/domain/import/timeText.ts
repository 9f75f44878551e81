/** Matches `9:05`, `09:05:30.000`, `9:05 p.m.` and `9 h 05`, each with an optional UTC offset. */
export const TIME_SOURCE =
  String.raw`(\d{1,2})(?::| ?h ?)(\d{2})(?::(\d{2})(?:\.\d{1,9})?)?` +
  String.raw`(?:\s?([ap])\.?m\b\.?)?(?:\s?((?:utc|gmt)?[+-](?:0\d|1[0-4]):?[0-5]\d|z|utc|gmt|\+00)\b)?`;

const TIME_PATTERN = new RegExp(`^${TIME_SOURCE}$`, 'i');

function formatUtcOffset(text: string | undefined): string {
  if (text === undefined) return '';
  const [, hours, minutes] = /^([a-z]*[+-]\d\d):?(\d\d)$/i.exec(text) ?? [];
  return hours === undefined ? 'Z' : `${hours.slice(-3)}:${minutes}`;
}

/** Returns `HH:mm:ss` followed by the offset or `Z` if `text` has one, or null for other text. */
export function parseTime(text: string): string | null {
  const match = TIME_PATTERN.exec(text);
  if (!match) return null;
  const [, hourText, minute = '', second = '00', meridiem, utcOffset] = match;
  const halfDayHours = meridiem?.toLowerCase() === 'p' ? 12 : 0;
  const hour = meridiem ? (Number(hourText) % 12) + halfDayHours : Number(hourText);
  if (hour > 23 || minute > '59' || second > '59') return null;
  return `${String(hour).padStart(2, '0')}:${minute}:${second}${formatUtcOffset(utcOffset)}`;
}

export function hasUtcOffset(time: string | null): boolean {
  return time !== null && time.length > 'HH:mm:ss'.length;
}
