import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';

/** Three equal columns. */
export function PhotoGrid({ children }: PropsWithChildren): React.JSX.Element {
  return (
    <View style={styles.grid}>
      {Children.map(children, child => (
        <View style={styles.cell}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.3%', padding: spacing.xs },
});
