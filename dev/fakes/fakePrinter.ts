import type { PrintableHtml } from '@/domain/documents/printableHtml';
import type { Files } from '@/services/files';
import type { Printer } from '@/services/printer';

export interface FakePrinter extends Printer {
  printedUris: string[];
  /** Each PDF is padded to at least this size. */
  minimumSizeBytes: number;
  shouldFail: boolean;
}

/** Returns the source of a file that the fake printer wrote. */
export function readFakePdf(files: Files, uri: string): PrintableHtml {
  const bytes = files.readBytes(uri, 0, files.getSize(uri));
  return JSON.parse(new TextDecoder().decode(bytes)) as PrintableHtml;
}

/** Its "PDF" is the JSON of the source, which tests print with Chromium. */
export function createFakePrinter(files: Files): FakePrinter {
  const printer: FakePrinter = {
    printedUris: [],
    minimumSizeBytes: 0,
    shouldFail: false,
    async createPdf(source) {
      if (printer.shouldFail) throw new Error('FakePrinter.shouldFail is set');
      const uri = `memory://cache/${crypto.randomUUID()}.pdf`;
      const json = JSON.stringify(source).padEnd(printer.minimumSizeBytes);
      files.appendBytes(uri, new TextEncoder().encode(json));
      return uri;
    },
    async printPdf(uri) {
      printer.printedUris.push(uri);
    },
  };
  return printer;
}
