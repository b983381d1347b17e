import { useEffect } from 'react';
import type { PdfViewProps } from '../../src/platform/types';

const FRAME_STYLE = { flex: 1, border: 0 };

export function PdfView({ file, onLoad }: PdfViewProps): React.JSX.Element {
  // A browser without a PDF viewer downloads the file instead, and its frame fires no load event.
  useEffect(() => {
    if (!navigator.pdfViewerEnabled) {
      onLoad?.();
    }
  }, [onLoad]);

  return (
    <iframe
      title={file.name}
      src={`${file.uri}#toolbar=0&view=FitH`}
      onLoad={() => onLoad?.()}
      style={FRAME_STYLE}
    />
  );
}
