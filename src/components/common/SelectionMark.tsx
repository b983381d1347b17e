import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { createThemedStyles, radius } from '../../config/theme';
import { Icon } from './Icon';

type SelectionMarkProps = {
  shape: 'checkbox' | 'radio';
  isSelected: boolean;
};

/** Decorative: the surrounding control carries the role and the checked state. */
export function SelectionMark({ shape, isSelected }: SelectionMarkProps): React.JSX.Element {
  const styles = useStyles();
  return (
    <View style={[styles.mark, styles[shape], isSelected && styles.selectedMark]}>
      {isSelected && <Icon icon={Check} color="onPrimary" size={16} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.mutedText,
  },
  checkbox: { borderRadius: 7 },
  radio: { borderRadius: radius.full },
  selectedMark: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
