import type { PdfViewProps } from '../../src/platform/types';

const FRAME_STYLE = { flex: 1, border: 0 };

export function PdfView({ file }: PdfViewProps): React.JSX.Element {
  return <iframe title={file.name} src={`${file.uri}#toolbar=0&view=FitH`} style={FRAME_STYLE} />;
}
