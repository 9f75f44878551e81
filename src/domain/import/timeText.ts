/** Matches `9:05`, `09:05:30.000`, `9:05 p.m.` and `9 h 05`, each with an optional UTC offset. */
export const TIME_SOURCE =
  String.raw`(\d{1,2})(?::| ?h ?)(\d{2})(?::(\d{2})(?:\.\d{1,9})?)?` +
  String.raw`(?:\s?([ap])\.?m\b\.?)?(?:\s?(z\b|utc\b|[+-](?:0\d|1[0-4]):?[0-5]\d\b))?`;

const TIME_PATTERN = new RegExp(`^${TIME_SOURCE}$`, 'i');

function formatUtcOffset(text: string | undefined): string {
  if (text === undefined) return '';
  return /\d/.test(text) ? `${text.slice(0, 3)}:${text.slice(-2)}` : '+00:00';
}

/** Returns `HH:mm:ss` followed by the UTC offset if `text` has one, or null for any other text. */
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
