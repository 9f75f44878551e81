import { printAsync, printToFileAsync } from 'expo-print';

import type { PrintableHtml } from '@/domain/documents/printableHtml';

export interface Printer {
  /** Resolves to the URI of a temporary PDF, which the caller moves or removes. */
  createPdf(source: PrintableHtml): Promise<string>;
  /** Opens the print dialog. Android reads the file after this call has resolved. */
  printPdf(uri: string): Promise<void>;
}

/** iOS rejects with this code when the user closes the print dialog. */
const CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

export const devicePrinter: Printer = {
  async createPdf({ html, paperSize }) {
    // Without `textZoom`, Android scales the text by the phone's font size setting.
    const { uri } = await printToFileAsync({ html, ...paperSize, textZoom: 100 });
    return uri;
  },

  async printPdf(uri) {
    try {
      await printAsync({ uri });
    } catch (error) {
      if ((error as { code?: string }).code !== CANCELLED_CODE) throw error;
    }
  },
};
