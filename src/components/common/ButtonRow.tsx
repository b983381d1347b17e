import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';

/** Buttons side by side. They stack when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren): React.JSX.Element {
  return (
    <View style={styles.row}>
      {Children.map(children, button => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.sm },
  cell: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
