import { TextInput, View } from 'react-native';
import { createThemedStyles, radius, spacing } from '../../config/theme';
import { AppText } from './AppText';
import { Field, type FieldProps } from './Field';

const MAX_DIGIT_SCALE = 1.4;

type CodeInputProps = FieldProps & {
  length: number;
  value: string;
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
  length,
  value,
  onChange,
  ...fieldProps
}: CodeInputProps): React.JSX.Element {
  const styles = useStyles();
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
                index === value.length && styles.activeBox,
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
          aria-label={fieldProps.label}
          value={value}
          onChangeText={text => onChange(parseCode(text, value, length))}
          autoComplete="one-time-code"
          inputMode="numeric"
          autoFocus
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
