import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, sizes, spacing, useColors, type ColorName } from '../../config/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'accent' | 'destructive' | 'secondary' | 'text';

type ButtonColors = { label: ColorName; fill?: ColorName; border?: ColorName };

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { label: 'onPrimary', fill: 'primary' },
  accent: { label: 'onPrimary', fill: 'accent' },
  destructive: { label: 'onPrimary', fill: 'destructive' },
  secondary: { label: 'link', fill: 'surface', border: 'border' },
  text: { label: 'link' },
};

function getButtonColors(variant: ButtonVariant, isDisabled: boolean): ButtonColors {
  if (!isDisabled) {
    return VARIANT_COLORS[variant];
  }
  return { label: 'mutedText', fill: variant === 'text' ? undefined : 'neutralBackground' };
}

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses, so that nothing is submitted twice. */
  isLoading?: boolean;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
}: ButtonProps): React.JSX.Element {
  const colors = useColors();
  const { label: labelColor, fill, border } = getButtonColors(variant, isDisabled);

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        fill && [
          styles.filled,
          { backgroundColor: colors[fill], borderColor: colors[border ?? fill] },
        ],
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {icon && !isLoading && <Icon icon={icon} color={labelColor} size={18} />}
      <AppText
        variant={fill ? 'button' : 'cardTitle'}
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  filled: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
});
