import type { FlashListRef } from '@shopify/flash-list';
import { useState, type RefObject } from 'react';
import { Keyboard } from 'react-native';
import { useMarkThreadRead } from '../../hooks/chats/useMarkThreadRead';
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
};

/** The message list, with the photo viewer and the options sheet that it opens. */
export function ThreadMessages({
  listRef,
  thread,
  messages,
  history,
  onRetry,
  onEdit,
}: ThreadMessagesProps): React.JSX.Element {
  const [isAtEnd, setIsAtEnd] = useState(true);
  const [selection, setSelection] = useState<Selection | null>(null);
  const [openPhotoPath, setOpenPhotoPath] = useState<string | null>(null);
  const selectedMessage = selection && messages.find(({ key }) => key === selection.messageKey);
  const photoPaths = messages.flatMap(message => message.attachmentUrl ?? []);
  const unreadCount = thread?.unreadCount ?? 0;
  useMarkThreadRead(isAtEnd ? history.messages?.[0] : undefined, unreadCount);

  function openSheet(message: ThreadMessage, action?: MessageAction): void {
    Keyboard.dismiss();
    setSelection({ messageKey: message.key, action });
  }

  function openPhoto(path: string): void {
    Keyboard.dismiss();
    setOpenPhotoPath(path);
  }

  /** FlashList does not always follow its end when the composer or a banner reduces its height. */
  function keepEndVisible(): void {
    if (isAtEnd) {
      listRef.current?.scrollToEnd({ animated: false });
    }
  }

  return (
    <>
      <MessageList
        ref={listRef}
        messages={messages}
        olderMessages={history.olderMessages}
        threadKind={thread?.kind}
        onIsAtEndChange={setIsAtEnd}
        onHeightDecrease={keepEndVisible}
        onOpenPhoto={openPhoto}
        onOpenOptions={openSheet}
        onRetry={onRetry}
        onEdit={onEdit}
        onDiscard={message => openSheet(message, 'discard')}
      />
      {!isAtEnd && (
        <ScrollToEndButton
          unreadCount={unreadCount}
          onPress={() => listRef.current?.scrollToEnd({ animated: true })}
        />
      )}
      {selectedMessage && (
        <MessageSheet
          message={selectedMessage}
          initialAction={selection.action}
          onRemoved={history.markRemoved}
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
