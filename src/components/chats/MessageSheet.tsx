import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMessageAction } from '../../hooks/chats/useMessageAction';
import type { MessageAction } from '../../types/chats';
import { listMessageActions, type ThreadMessage } from '../../utils/chats/messages';
import { getErrorMessage } from '../../utils/errorMessages';
import { showToast } from '../../utils/toasts';
import { AppText, Banner, BottomSheet, Button } from '../common';
import { MessageQuote } from './MessageQuote';

type MessageSheetProps = {
  message: ThreadMessage;
  initialAction: MessageAction | undefined;
  onRemoved: (messageId: string) => void;
  onDismiss: () => void;
};

/** Confirms an action in the same sheet, because iOS cannot present a dialog while a sheet closes. */
export function MessageSheet({
  message,
  initialAction,
  onRemoved,
  onDismiss,
}: MessageSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const mutation = useMessageAction(message.id);
  const [chosenAction, setChosenAction] = useState(initialAction);
  const actions = listMessageActions(message);
  // A queued message can be sent while its Discard awaits confirmation.
  const action = actions.find(candidate => candidate === chosenAction);

  function runAction(confirmedAction: MessageAction): void {
    mutation.mutate(confirmedAction, {
      onSuccess() {
        if (confirmedAction === 'remove') {
          onRemoved(message.id);
        }
        if (confirmedAction === 'report') {
          showToast(t('threads.reported'));
        }
        onDismiss();
      },
    });
  }

  function renderButtons(): ReactNode {
    if (action) {
      const context = message.queueEntry?.unconfirmedVersion ? 'unconfirmed' : undefined;
      return (
        <>
          <AppText color="mutedText">{t(`threads.actions.${action}.message`, { context })}</AppText>
          {mutation.error && (
            <Banner icon={CircleAlert} tone="danger" message={getErrorMessage(mutation.error)} />
          )}
          <Button
            variant="destructive"
            label={t(`threads.actions.${action}.confirm`)}
            isLoading={mutation.isPending}
            onPress={() => runAction(action)}
          />
          <Button variant="secondary" label={t('common.cancel')} onPress={onDismiss} />
        </>
      );
    }
    return actions.map(name => (
      <Button
        key={name}
        variant="secondary"
        icon={name === 'report' ? Flag : Trash}
        label={t(`threads.actions.${name}.label`)}
        onPress={() => setChosenAction(name)}
      />
    ));
  }

  return (
    <BottomSheet
      isVisible
      title={action ? t(`threads.actions.${action}.title`) : t('threads.options')}
      footer={actions.length > 0 && renderButtons()}
      onDismiss={onDismiss}
    >
      <MessageQuote message={message} />
    </BottomSheet>
  );
}
