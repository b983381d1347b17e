import { useState, type Ref } from 'react';
import { TextInput, View } from 'react-native';
import { createThemedStyles, radius, spacing } from '../../config/theme';
import { AppText } from './AppText';
import { Field, type FieldProps } from './Field';

const MAX_DIGIT_SCALE = 1.4;

type CodeInputProps = FieldProps & {
  ref?: Ref<TextInput>;
  length: number;
  value: string;
  /** False for a screen's second code. */
  isAutoFocused?: boolean;
  onChange: (code: string) => void;
};

/** Digits that are typed or pasted after a complete code replace it. */
function parseCode(text: string, previousCode: string, length: number): string {
  const digits = text.replace(/\D/g, '');
  const isAppended =
    previousCode.length === length && digits.length > length && digits.startsWith(previousCode);
  return (isAppended ? digits.slice(length) : digits).slice(0, length);
}

/** One transparent input covers the boxes, so that paste and one-time-code autofill work. */
export function CodeInput({
  ref,
  length,
  value,
  isAutoFocused = true,
  onChange,
  ...fieldProps
}: CodeInputProps): React.JSX.Element {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(isAutoFocused);
  const isInvalid = fieldProps.error !== undefined;

  return (
    <Field {...fieldProps}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                isFocused && index === value.length && styles.activeBox,
                isInvalid && styles.invalidBox,
              ]}
            >
              <AppText variant="title" maxFontSizeMultiplier={MAX_DIGIT_SCALE}>
                {value[index]}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          ref={ref}
          aria-label={fieldProps.label}
          value={value}
          onChangeText={text => onChange(parseCode(text, value, length))}
          autoComplete="one-time-code"
          inputMode="numeric"
          autoFocus={isAutoFocused}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          // `caretHidden` would also remove Android's Paste menu.
          selectionColor="transparent"
          style={styles.input}
        />
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radius.control,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  activeBox: { borderColor: colors.link },
  invalidBox: { borderColor: colors.danger },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: 'transparent',
  },
}));
