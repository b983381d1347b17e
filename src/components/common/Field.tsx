import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { AppText } from './AppText';

export type FieldProps = {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
};

/** The label and the message around any form control. */
export function Field({
  label,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>): React.JSX.Element {
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      {children}
      {error !== undefined && (
        <AppText role="alert" variant="captionMedium" color="danger">
          {error}
        </AppText>
      )}
      {error === undefined && hint !== undefined && (
        <AppText variant="caption" color="mutedText">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
