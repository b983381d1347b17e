import { ActivityIndicator } from 'react-native';
import { createThemedStyles, radius, spacing, useColors } from '../../config/theme';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { AppText, Touchable } from '../common';

const MIN_WIDTH = 84;

type RowButtonProps = {
  label: string;
  /** Distinguishes the button from those of other rows, for screen readers. */
  subject: string;
  isLoading?: boolean;
  onPress: () => void;
};

/** A compact action at the end of a row. It is disabled offline. */
export function RowButton({
  label,
  subject,
  isLoading = false,
  onPress,
}: RowButtonProps): React.JSX.Element {
  const styles = useStyles();
  const colors = useColors();
  const isOnline = useIsOnline();

  return (
    <Touchable
      aria-label={`${label}, ${subject}`}
      aria-busy={isLoading}
      disabled={isLoading || !isOnline}
      onPress={() => onPress()}
      style={styles.button}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.link} />
      ) : (
        <AppText variant="captionStrong" color={isOnline ? 'link' : 'mutedText'}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    minWidth: MIN_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.full,
    borderColor: colors.border,
  },
}));
