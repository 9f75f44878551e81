// A numeric keypad has no separator key, so these functions insert separators as digits are typed.
// They never move a digit between groups: an edit in the middle of the text leaves the rest as is.

/** `20240531` and `2024/05/31` give `2024-05-31`. */
export function maskDate(text: string): string {
  return text
    .trim()
    .replace(/\D+/g, '-')
    .replace(/^(\d{4})(\d+)$/, '$1-$2')
    .replace(/^(\d{4}-\d{2})(\d+)$/, '$1-$2');
}

/** `1730` gives `17:30`, and `930` gives `09:30`. */
export function maskTime(text: string): string {
  return text
    .trim()
    .replace(/^([3-9]\d*)$/, '0$1')
    .replace(/^(\d{2})(\d+)$/, '$1:$2');
}
