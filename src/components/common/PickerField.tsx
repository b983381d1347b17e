import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { createThemedStyles, radius, sizes, spacing } from '../../config/theme';
import { AppText } from './AppText';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type PickerFieldProps = FieldProps & {
  /** Undefined until a value is chosen. */
  valueText: string | undefined;
  icon?: LucideIcon;
  onPress: () => void;
};

/** Looks like a text field, and opens a sheet or a screen that chooses its value. */
export function PickerField({
  valueText,
  icon = ChevronDown,
  onPress,
  ...fieldProps
}: PickerFieldProps): React.JSX.Element {
  const { t } = useTranslation();
  const styles = useStyles();
  const text = valueText ?? t('common.choose');

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text}`}
        onPress={openPicker}
        style={[styles.box, fieldProps.error !== undefined && styles.invalidBox]}
      >
        <AppText variant="bodyLarge" color={valueText ? 'text' : 'mutedText'} style={styles.text}>
          {text}
        </AppText>
        <Icon icon={icon} color="mutedText" size={18} />
      </Touchable>
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.button,
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  invalidBox: { borderColor: colors.danger },
  text: { flex: 1 },
}));
