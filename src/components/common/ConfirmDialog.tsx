import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { createThemedStyles, radius, spacing } from '../../config/theme';
import { AppModal } from './AppModal';
import { AppText } from './AppText';
import { Button, type ButtonVariant } from './Button';

type ConfirmDialogProps = {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  confirmVariant?: ButtonVariant;
  dismissLabel?: string;
  /** A choice between the message and the buttons. */
  children?: ReactNode;
  isLoading?: boolean;
  isShownWhenCovered?: boolean;
  onConfirm: () => void;
  onDismiss: () => void;
};

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  confirmVariant = 'destructive',
  dismissLabel,
  children,
  isLoading,
  isShownWhenCovered,
  onConfirm,
  onDismiss,
}: ConfirmDialogProps): React.JSX.Element {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <AppModal
      aria-label={title}
      visible={isVisible}
      isShownWhenCovered={isShownWhenCovered}
      transparent
      onRequestClose={onDismiss}
    >
      {/* By default, the first tap over an open keyboard would only dismiss the keyboard. */}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.backdrop}
        contentContainerStyle={styles.container}
      >
        <View style={styles.dialog}>
          <AppText role="heading" variant="heading" align="center">
            {title}
          </AppText>
          <AppText color="mutedText" align="center" style={styles.message}>
            {message}
          </AppText>
          {children}
          <Button
            variant={confirmVariant}
            label={confirmLabel}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button
            variant="secondary"
            label={dismissLabel ?? t('common.cancel')}
            onPress={onDismiss}
          />
        </View>
      </ScrollView>
    </AppModal>
  );
}

const useStyles = createThemedStyles(colors => ({
  backdrop: { backgroundColor: colors.backdrop },
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: {
    width: '100%',
    maxWidth: 360,
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  message: { marginBottom: spacing.md },
}));
