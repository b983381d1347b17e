import type { LucideIcon } from 'lucide-react-native';
import { useState, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createThemedStyles, fonts, radius, sizes, spacing, useColors } from '../../config/theme';
import { replaceControlCharacters } from '../../utils/text';
import { Icon } from './Icon';

export type TextBoxProps = Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
  ref?: Ref<TextInput>;
  label: string;
  icon?: LucideIcon;
  isInvalid?: boolean;
  /** The fill contrasts with the parent: "background" inside a card, "surface" outside one. */
  fill?: 'background' | 'surface';
};

export function TextBox({
  label,
  icon,
  isInvalid,
  fill = 'background',
  multiline = false,
  onChangeText,
  ...inputProps
}: TextBoxProps): React.JSX.Element {
  const colors = useColors();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[
        styles.box,
        { backgroundColor: colors[fill] },
        isFocused && styles.focusedBox,
        isInvalid && styles.invalidBox,
      ]}
    >
      {icon && <Icon icon={icon} color="mutedText" size={18} />}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.mutedText}
        // iOS scrolls the form to the caret only when the input does not scroll by itself.
        scrollEnabled={!multiline}
        multiline={multiline}
        onChangeText={text => onChangeText?.(replaceControlCharacters(text, multiline))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, multiline && styles.multilineInput]}
        {...inputProps}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.border,
  },
  focusedBox: { borderColor: colors.link },
  invalidBox: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 2,
    paddingHorizontal: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
  },
  multilineInput: { minHeight: 112, paddingVertical: spacing.md, textAlignVertical: 'top' },
}));
