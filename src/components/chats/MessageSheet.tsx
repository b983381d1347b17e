import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMessageAction } from '../../hooks/chats/useMessageAction';
import type { MessageHistory } from '../../hooks/chats/useMessageHistory';
import type { MessageAction } from '../../types/chats';
import { listMessageActions, type ThreadMessage } from '../../utils/chats/messages';
import { BottomSheet, Button } from '../common';
import { MessageQuote } from './MessageQuote';
import { SheetConfirmation } from './SheetConfirmation';

const ACTION_ICONS = { report: Flag, block: Ban, remove: Trash, discard: Trash };

type MessageSheetProps = {
  message: ThreadMessage;
  history: MessageHistory;
  initialAction: MessageAction | undefined;
  onDismiss: () => void;
};

export function MessageSheet({
  message,
  history,
  initialAction,
  onDismiss,
}: MessageSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const mutation = useMessageAction(message, history);
  const name = message.senderName;
  const [chosenAction, setChosenAction] = useState(initialAction);
  const actions = listMessageActions(message);
  // A queued message can be sent while its Discard awaits confirmation.
  const action = actions.find(candidate => candidate === chosenAction);

  function renderButtons(): ReactNode {
    if (action) {
      const context = message.queueEntry?.unconfirmedVersion ? 'unconfirmed' : undefined;
      return (
        <SheetConfirmation
          message={t(`threads.actions.${action}.message`, { context })}
          confirmLabel={t(`threads.actions.${action}.confirm`)}
          mutation={mutation}
          onConfirm={() => mutation.mutate(action, { onSuccess: onDismiss })}
          onCancel={onDismiss}
        />
      );
    }
    return actions.map(option => (
      <Button
        key={option}
        variant="secondary"
        icon={ACTION_ICONS[option]}
        label={t(`threads.actions.${option}.label`, { name })}
        onPress={() => setChosenAction(option)}
      />
    ));
  }

  return (
    <BottomSheet
      isVisible
      title={action ? t(`threads.actions.${action}.title`, { name }) : t('threads.options')}
      footer={actions.length > 0 && renderButtons()}
      onDismiss={onDismiss}
    >
      <MessageQuote message={message} />
    </BottomSheet>
  );
}
