import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { createThemedStyles, opacity, radius } from '../../config/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type IconButtonProps = {
  icon: LucideIcon;
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
};

export function IconButton({
  icon,
  label,
  isDisabled,
  onPress,
}: IconButtonProps): React.JSX.Element {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.target, isDisabled && styles.disabledTarget]}
    >
      <View style={styles.circle}>
        <Icon icon={icon} size={18} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: { alignItems: 'center', justifyContent: 'center' },
  disabledTarget: { opacity: opacity.disabled },
  circle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.full,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
