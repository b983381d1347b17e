import type { FlashListRef } from '@shopify/flash-list';
import { useState, type RefObject } from 'react';
import { Keyboard } from 'react-native';
import type { MessageHistory } from '../../hooks/chats/useMessageHistory';
import type { MessageAction, Thread } from '../../types/chats';
import type { ThreadMessage } from '../../utils/chats/messages';
import { PhotoViewer } from '../files/PhotoViewer';
import { MessageList } from './MessageList';
import type { MessageHandlers } from './MessageRow';
import { MessageSheet } from './MessageSheet';
import { ScrollToEndButton } from './ScrollToEndButton';

type Selection = { messageKey: string; action: MessageAction | undefined };

type ThreadMessagesProps = Pick<MessageHandlers, 'onRetry' | 'onEdit'> & {
  listRef: RefObject<FlashListRef<ThreadMessage> | null>;
  thread: Thread | undefined;
  messages: ThreadMessage[];
  history: MessageHistory;
  onScrollToEnd: () => void;
};

/** The message list, with the photo viewer and the options sheet that it opens. */
export function ThreadMessages({
  listRef,
  thread,
  messages,
  history,
  onRetry,
  onEdit,
  onScrollToEnd,
}: ThreadMessagesProps): React.JSX.Element {
  const { range } = history;
  // The list takes its position when it mounts.
  const listKey = `${range?.revision ?? 0}:${range?.anchorSequenceNumber ?? 'end'}`;
  const [selection, setSelection] = useState<Selection | null>(null);
  const [openPhotoPath, setOpenPhotoPath] = useState<string | null>(null);
  const selectedMessage = selection && messages.find(({ key }) => key === selection.messageKey);
  const photoPaths = messages.flatMap(message => message.attachmentUrl ?? []);

  // A block hides the selected message, whose sheet must not return with it after an unblock.
  if (selection && !selectedMessage) {
    setSelection(null);
  }

  function openSheet(message: ThreadMessage, action?: MessageAction): void {
    Keyboard.dismiss();
    setSelection({ messageKey: message.key, action });
  }

  function openPhoto(path: string): void {
    Keyboard.dismiss();
    setOpenPhotoPath(path);
  }

  return (
    <>
      <MessageList
        key={listKey}
        ref={listRef}
        messages={messages}
        history={history}
        threadKind={thread?.kind}
        onOpenPhoto={openPhoto}
        onOpenOptions={openSheet}
        onRetry={onRetry}
        onEdit={onEdit}
        onDiscard={message => openSheet(message, 'discard')}
      />
      {range?.isAtEnd === false && (
        <ScrollToEndButton unreadCount={thread?.unreadCount ?? 0} onPress={onScrollToEnd} />
      )}
      {selectedMessage && (
        <MessageSheet
          message={selectedMessage}
          initialAction={selection.action}
          history={history}
          onDismiss={() => setSelection(null)}
        />
      )}
      {openPhotoPath !== null && photoPaths.includes(openPhotoPath) && (
        <PhotoViewer
          paths={photoPaths}
          currentPath={openPhotoPath}
          onChange={setOpenPhotoPath}
          onDismiss={() => setOpenPhotoPath(null)}
        />
      )}
    </>
  );
}
