import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createThemedStyles, fonts, radius, sizes, spacing, useColors } from '../../config/theme';
import { Icon, Touchable } from '../common';

const INPUT_MAX_HEIGHT = 124;

type ComposerInputProps = Pick<TextInputProps, 'value' | 'onChangeText' | 'autoFocus'> & {
  leading: ReactNode;
  canSend: boolean;
  onSend: () => void;
};

export function ComposerInput({
  leading,
  canSend,
  onSend,
  ...inputProps
}: ComposerInputProps): React.JSX.Element {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();

  return (
    <View style={styles.row}>
      {leading}
      <TextInput
        multiline
        aria-label={t('threads.composer.label')}
        placeholder={t('threads.composer.label')}
        placeholderTextColor={colors.mutedText}
        style={styles.input}
        {...inputProps}
      />
      <Touchable
        aria-label={t('threads.composer.send')}
        disabled={!canSend}
        onPress={onSend}
        style={[styles.sendButton, !canSend && styles.disabledSendButton]}
      >
        <Icon icon={Send} color={canSend ? 'onPrimary' : 'mutedText'} size={18} />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', marginLeft: -spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    maxHeight: INPUT_MAX_HEIGHT,
    marginLeft: spacing.xs,
    marginRight: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
    borderWidth: 1,
    borderRadius: sizes.touchTarget / 2,
    borderColor: colors.border,
    backgroundColor: colors.background,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
  },
  sendButton: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
  disabledSendButton: { backgroundColor: colors.neutralBackground },
}));
