import { View } from 'react-native';
import { createThemedStyles } from '../../config/theme';

export function Divider(): React.JSX.Element {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createThemedStyles(colors => ({
  divider: { height: 1, backgroundColor: colors.border },
}));
