import { createPdfFileName } from './fileName';

test.each([
  ['Passport #2 – été', 'Passport #2 – été.pdf'],
  ['I-94 2024/05/01: "exit"', 'I-94 2024 05 01 exit.pdf'],
  ['../../notes', 'notes.pdf'],
  ['Logbook.PDF', 'Logbook.pdf'],
  ['???', 'Document.pdf'],
  ['🚚'.repeat(80), `${'🚚'.repeat(60)}.pdf`],
])('the title %s gives the name %s', (title, expectedName) => {
  expect(createPdfFileName(title, 'Document')).toBe(expectedName);
});
