import { View } from 'react-native';
import { createThemedStyles, radius, spacing } from '../../src/config/theme';
import type { SkeletonProps } from '../../src/platform/types';

export function Skeleton({ blockHeights }: SkeletonProps): React.JSX.Element {
  const styles = useStyles();
  return (
    <View>
      {blockHeights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  block: { marginBottom: spacing.md, borderRadius: radius.card, backgroundColor: colors.border },
}));
