import Pdf from 'react-native-pdf';
import { createThemedStyles } from '../../config/theme';
import type { PdfViewProps } from '../types';

export function PdfView({ file, onLoad, onError, onLinkPress }: PdfViewProps): React.JSX.Element {
  const styles = useStyles();
  return (
    <Pdf
      source={{ uri: file.uri }}
      trustAllCerts={false}
      onLoadComplete={() => onLoad?.()}
      onError={onError}
      onPressLink={onLinkPress}
      style={styles.pdf}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  pdf: { flex: 1, backgroundColor: colors.background },
}));
