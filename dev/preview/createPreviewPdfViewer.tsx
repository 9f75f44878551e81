import { useState } from 'react';
import { View } from 'react-native';

import type { Files } from '@/services/files';
import type { PdfViewer, PdfViewProps } from '@/services/pdfViewer';

import { readFakePdf } from '../fakes/fakePrinter';

const PIXELS_PER_POINT = 96 / 72;

const PAGE_CSS =
  '<style>section { background: white; margin-bottom: 24px; } html { scrollbar-width: none; }</style>';

/** Shows the HTML inside a fake PDF, scaled from the paper's width to the view's. */
export function createPreviewPdfViewer(files: Files): PdfViewer {
  function PdfView({ source = '', style }: PdfViewProps) {
    const [layout, setLayout] = useState({ width: 1, height: 1 });
    const [{ html, paperSize }] = useState(() => readFakePdf(files, source));
    const width = paperSize.width * PIXELS_PER_POINT;
    const scale = layout.width / width;
    return (
      <View
        style={[{ flex: 1, overflow: 'hidden' }, style]}
        onLayout={(event) => setLayout(event.nativeEvent.layout)}
      >
        <iframe
          title="PDF"
          sandbox=""
          srcDoc={html + PAGE_CSS}
          width={width}
          height={layout.height / scale}
          style={{ position: 'absolute', border: 0, scale: `${scale}`, transformOrigin: '0 0' }}
        />
      </View>
    );
  }
  return { PdfView };
}
