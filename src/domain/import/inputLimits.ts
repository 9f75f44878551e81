import type { FileProblem } from './types';

export const MAX_MEGABYTES = 5;
export const MAX_BYTE_COUNT = MAX_MEGABYTES * 1024 * 1024;
export const MAX_ROW_COUNT = 50_000;

/** A NUL character, or the signature of a ZIP, PDF, RTF, HTML or XML document. */
const NOT_TEXT_PATTERN = /\0|^(?:PK\x03\x04|%PDF-|\{\\rtf|<(?:!doctype|html|\?xml))/i;

export function checkContent(text: string): FileProblem | undefined {
  if (text.length > MAX_BYTE_COUNT) return { code: 'tooLarge' };
  return NOT_TEXT_PATTERN.test(text) ? { code: 'notText' } : undefined;
}

/** Returns null if `bytes` are not UTF-8. */
export function decodeText(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}
