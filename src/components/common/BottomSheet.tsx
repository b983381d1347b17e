import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radius, spacing } from '../../config/theme';
import { AppModal } from './AppModal';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

type BottomSheetProps = PropsWithChildren<{
  isVisible: boolean;
  title: string;
  /** Stays above the home indicator and the keyboard. */
  footer?: ReactNode;
  /** False when `children` scroll by themselves, as a list does. The sheet then has a fixed height. */
  isScrollable?: boolean;
  onDismiss: () => void;
}>;

/**
 * On a phone a sheet covers toasts, so it must show its own errors. iOS cannot present another
 * modal or a system picker while a sheet is closing.
 */
export function BottomSheet({
  isVisible,
  title,
  footer,
  isScrollable = true,
  onDismiss,
  children,
}: BottomSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <AppModal aria-label={title} visible={isVisible} transparent onRequestClose={onDismiss}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.backdrop, { paddingTop: insets.top }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={styles.dismissArea} />
        <View
          style={[
            styles.sheet,
            !isScrollable && styles.tallSheet,
            { paddingBottom: insets.bottom },
          ]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="heading" numberOfLines={2} style={styles.fill}>
              {title}
            </AppText>
            <IconButton icon={X} label={t('common.close')} onPress={onDismiss} />
          </View>
          {isScrollable ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            <View style={styles.listArea}>{children}</View>
          )}
          {footer ? <View style={styles.content}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </AppModal>
  );
}

const useStyles = createThemedStyles(colors => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  dismissArea: { flexGrow: 1, minHeight: spacing.xl },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  tallSheet: { height: '88%' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    paddingLeft: spacing.lg,
  },
  fill: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  listArea: { flex: 1, backgroundColor: colors.background },
}));
