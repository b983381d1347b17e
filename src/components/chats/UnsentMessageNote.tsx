import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import type { UnsentMessage } from '../../types/queue';
import { getEntryMessage } from '../../utils/queue/entries';
import { AppText, Button } from '../common';

type UnsentMessageNoteProps = {
  entry: UnsentMessage;
  onRetry: () => void;
  /** Undefined when the thread has no composer. */
  onEdit: (() => void) | undefined;
  onDiscard: () => void;
};

/** Shows why a message has not been sent, with what the user can do. Renders nothing while it only waits. */
export function UnsentMessageNote({
  entry,
  onRetry,
  onEdit,
  onDiscard,
}: UnsentMessageNoteProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { status, error, savedRecordId } = entry;
  const explanation = getEntryMessage(entry);
  // A closed thread would reject the message again, and a queued one is retried on reconnect anyway.
  const canRetry =
    status === 'failed' ? onEdit !== undefined : status === 'unconfirmed' || isOnline;

  if (explanation === undefined) {
    return null;
  }
  return (
    <>
      <AppText
        role="alert"
        variant="caption"
        color={status === 'failed' ? 'danger' : 'warning'}
        align="right"
        style={styles.explanation}
      >
        {explanation}
      </AppText>
      {status !== 'discarding' && (
        <View style={styles.actions}>
          <Button variant="text" label={t('queue.discard')} onPress={onDiscard} />
          {error && !savedRecordId && onEdit && (
            <Button variant="text" label={t('queue.edit')} onPress={onEdit} />
          )}
          {canRetry && (
            <Button
              variant="text"
              label={t(savedRecordId ? 'threads.sendAsNew' : 'queue.retry')}
              onPress={onRetry}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  explanation: { alignSelf: 'flex-end', maxWidth: '80%', paddingTop: spacing.xs },
  // The margins absorb the text buttons' padding.
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    marginRight: -spacing.sm,
    marginBottom: -spacing.xs,
  },
});
