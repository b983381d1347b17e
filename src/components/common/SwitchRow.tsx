import { StyleSheet, Switch, View } from 'react-native';
import { spacing, useColors } from '../../config/theme';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  /** The switch's name for screen readers, when `title` alone is ambiguous. */
  label?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

export function SwitchRow({
  title,
  subtitle,
  label = title,
  isOn,
  onChange,
}: SwitchRowProps): React.JSX.Element {
  const colors = useColors();
  return (
    <View style={styles.row}>
      {/* The text enlarges the touch target. Screen readers and keyboards use the switch. */}
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!isOn)}
        style={styles.text}
      >
        <ListRow title={title} titleVariant="label" subtitle={subtitle} />
      </Touchable>
      <Switch
        aria-label={label}
        value={isOn}
        onValueChange={onChange}
        thumbColor={colors.onPrimary}
        trackColor={{ true: colors.accent, false: colors.mutedText }}
        ios_backgroundColor={colors.mutedText}
        style={styles.control}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, justifyContent: 'center', paddingVertical: spacing.xs },
  control: { alignSelf: 'center' },
});
