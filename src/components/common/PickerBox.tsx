import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { Keyboard, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, radius, sizes, spacing } from '../../config/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export type PickerBoxProps = {
  /** Names the control for screen readers. */
  label: string;
  /** Undefined until a value is chosen. */
  valueText: string | undefined;
  icon?: LucideIcon;
  isInvalid?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
};

/** Looks like a TextBox, and opens a sheet or a screen that chooses its value. */
export function PickerBox({
  label,
  valueText,
  icon = ChevronDown,
  isInvalid,
  style,
  onPress,
}: PickerBoxProps): React.JSX.Element {
  const { t } = useTranslation();
  const styles = useStyles();
  const text = valueText ?? t('common.choose');

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      onPress={openPicker}
      style={[styles.box, isInvalid && styles.invalidBox, style]}
    >
      <AppText
        variant="bodyLarge"
        color={valueText ? 'text' : 'mutedText'}
        numberOfLines={2}
        style={styles.text}
      >
        {text}
      </AppText>
      <Icon icon={icon} color="mutedText" size={18} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.button,
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  invalidBox: { borderColor: colors.danger },
  text: { flexShrink: 1 },
}));
