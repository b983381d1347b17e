import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import { ListRow } from './ListRow';
import { SelectionMark } from './SelectionMark';
import { Touchable } from './Touchable';

type OptionRowProps = {
  role: 'checkbox' | 'radio';
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  isClamped?: boolean;
  isSelected: boolean;
  onPress: () => void;
};

/** One choice in a sheet. */
export function OptionRow({
  role,
  isSelected,
  onPress,
  ...rowProps
}: OptionRowProps): React.JSX.Element {
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.option}
    >
      <ListRow
        leading={<SelectionMark shape={role} isSelected={isSelected} />}
        titleVariant="label"
        {...rowProps}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { justifyContent: 'center', paddingVertical: spacing.md },
});
