import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useClampedLineCount } from '../../hooks/common/useClampedLineCount';
import { AppText } from '../common';

type DetailLineProps = { text: string; value: string; isValueEmphasized?: boolean };

/** A line at the foot of a request's card. */
export function DetailLine({ text, value, isValueEmphasized }: DetailLineProps): React.JSX.Element {
  const lineCount = useClampedLineCount();
  return (
    <View style={styles.line}>
      <AppText variant="caption" color="mutedText" numberOfLines={lineCount} style={styles.text}>
        {text}
      </AppText>
      <AppText
        variant={isValueEmphasized ? 'captionStrong' : 'caption'}
        color={isValueEmphasized ? 'link' : 'mutedText'}
      >
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
