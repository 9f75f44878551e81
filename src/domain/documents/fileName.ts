/** Characters that a file system refuses, or that expo-file-system leaves unescaped in a URI. */
const RESERVED_CHARACTERS = /[\u0000-\u001f\u007f/\\:*?"<>|[\]{}^`]/g;

/** A name is limited to 255 bytes, and a character takes up to 4. */
const MAX_CHARACTER_COUNT = 60;

/** Returns a name that reads like `title`, or like `defaultTitle` if nothing of it is usable. */
export function createPdfFileName(title: string, defaultTitle: string): string {
  const words = title.replace(RESERVED_CHARACTERS, ' ').replace(/\s+/g, ' ');
  // A leading period hides a file.
  const characters = [...words.replace(/^[. ]+/, '')].slice(0, MAX_CHARACTER_COUNT);
  const name = characters.join('').replace(/(\.pdf)?[. ]*$/i, '');
  return `${name || defaultTitle}.pdf`;
}
