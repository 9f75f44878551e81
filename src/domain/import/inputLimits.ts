import type { FileProblem } from './types';

export const MAX_MEGABYTES = 5;
export const MAX_BYTE_COUNT = MAX_MEGABYTES * 1024 * 1024;
export const MAX_ROW_COUNT = 50_000;

/** A line above this length is not one trip, but can be an I-94 history copied from a PDF. */
const LONG_LINE_LENGTH = 2000;
/** Bounds the time that layout detection spends on long lines. */
const MAX_LONG_LINE_TOTAL_LENGTH = 100_000;

/** A NUL character, or the signature of a ZIP, PDF, RTF, HTML or XML document. */
const NOT_TEXT_PATTERN = /\0|^(?:PK\x03\x04|%PDF-|\{\\rtf|<(?:!doctype|html|\?xml))/i;

export function checkContent(text: string): FileProblem | undefined {
  if (text.length > MAX_BYTE_COUNT) return { code: 'tooLarge' };
  return NOT_TEXT_PATTERN.test(text) ? { code: 'notText' } : undefined;
}

export function checkLines(lines: string[]): FileProblem | undefined {
  // The limit excludes a header and the empty string after a final line break.
  if (lines.length - Number(lines.at(-1) === '') > MAX_ROW_COUNT + 1) {
    return { code: 'tooManyRows' };
  }
  const isLongLine = (line: string) => line.length > LONG_LINE_LENGTH;
  const totalLength = lines.filter(isLongLine).reduce((sum, line) => sum + line.length, 0);
  return totalLength > MAX_LONG_LINE_TOTAL_LENGTH
    ? { code: 'lineTooLong', rowNumber: lines.findIndex(isLongLine) + 1 }
    : undefined;
}

/** Returns null if `bytes` are not UTF-8. */
export function decodeText(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}
