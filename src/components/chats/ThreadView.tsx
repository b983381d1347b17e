import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import Lock from 'lucide-react-native/icons/lock';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMessageHistory } from '../../hooks/chats/useMessageHistory';
import { useSuppressThreadAlerts } from '../../hooks/chats/useSuppressThreadAlerts';
import { useThread } from '../../hooks/chats/useThread';
import { useThreadQueue } from '../../hooks/chats/useThreadQueue';
import { useHasLostAccess } from '../../hooks/common/useHasLostAccess';
import type { MessageContent, ThreadAddress } from '../../types/chats';
import { listThreadMessages, type ThreadMessage } from '../../utils/chats/messages';
import { describeThread } from '../../utils/chats/threads';
import { Banner, ScreenFallback, ScreenLayout } from '../common';
import { BlockedThreadView } from './BlockedThreadView';
import { DraftComposer } from './DraftComposer';
import { EditComposer } from './EditComposer';
import { FormerMentorFooter } from './FormerMentorFooter';
import { ThreadBanner } from './ThreadBanner';
import { ThreadFallback } from './ThreadFallback';
import { ThreadHeader } from './ThreadHeader';
import { ThreadMessages } from './ThreadMessages';

export function ThreadView({ address }: { address: ThreadAddress }): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const listRef = useRef<FlashListRef<ThreadMessage>>(null);
  const { thread, threadQuery, contact } = useThread(address);
  const threadId = thread?.id ?? ('threadId' in address ? address.threadId : undefined);
  const target = 'threadId' in address ? thread?.target : address;
  const history = useMessageHistory(thread?.isContactBlocked ? undefined : threadId);
  const { entries, enqueueMessage, retryMessage } = useThreadQueue(address, thread);
  const [editedClientId, setEditedClientId] = useState<string | null>(null);
  const editedEntry = entries.find(entry => entry.clientId === editedClientId && entry.error);

  // The screen shows the state of the thread's query first, and then that of its messages.
  const query = thread ? history.query : threadQuery;
  const hasLostAccess = useHasLostAccess(query);
  const isReadOnly = hasLostAccess || thread?.canSend === false;
  // A mentor who was replaced before the first message has no thread, so the target returns 404.
  const isFormerMentor = thread
    ? thread.isFormerMentor
    : hasLostAccess && target?.kind === 'mentor';
  const sentMessages = hasLostAccess ? undefined : history.range?.page?.items;
  // Unsent messages follow the thread's last message, so they are listed only with it.
  const isEndLoaded = history.newerPage.status === 'none';
  const messages = useMemo(
    () => listThreadMessages(sentMessages ?? [], isEndLoaded ? entries : [], thread),
    [sentMessages, isEndLoaded, entries, thread],
  );
  useSuppressThreadAlerts(threadId);

  function scrollToEnd(): void {
    if (isEndLoaded) {
      listRef.current?.scrollToEnd({ animated: false });
    } else {
      history.showLatestPage();
    }
  }

  async function sendMessage(content: MessageContent, replacedClientId?: string): Promise<void> {
    await enqueueMessage(content, replacedClientId);
    setEditedClientId(null);
    scrollToEnd();
  }

  function retryWithoutEdit(clientId: string): void {
    setEditedClientId(current => (current === clientId ? null : current));
    retryMessage(clientId);
  }

  function renderFooter(): ReactNode {
    if (isFormerMentor && target) {
      return <FormerMentorFooter formerTarget={target} entries={entries} />;
    }
    if (isReadOnly) {
      const closedKey = isFormerMentor ? 'threads.formerMentor.closedForMentor' : 'threads.closed';
      const message = t(hasLostAccess ? 'errors.not_found' : closedKey);
      return <Banner icon={Lock} tone="neutral" message={message} />;
    }
    const draftAddress = target ?? (thread && { threadId: thread.id });
    return editedEntry ? (
      <EditComposer
        key={editedEntry.clientId}
        entry={editedEntry}
        onSend={sendMessage}
        onCancel={() => setEditedClientId(null)}
      />
    ) : (
      draftAddress && (
        <DraftComposer
          address={draftAddress}
          mergedThreadIds={thread?.mergedThreadIds}
          onSend={sendMessage}
        />
      )
    );
  }

  if (thread?.isContactBlocked && thread.contactId) {
    return <BlockedThreadView contactId={thread.contactId} {...describeThread(thread)} />;
  }
  if (hasLostAccess && messages.length === 0) {
    return <ScreenFallback title={t('threads.title')} query={query} />;
  }
  return (
    <ScreenLayout
      isScrollable={false}
      header={
        <ThreadHeader
          thread={thread}
          target={target}
          contactName={contact?.contactName}
          isFormerMentor={isFormerMentor}
          onOpenListing={listingId => navigation.navigate('ListingDetail', { listingId })}
        />
      }
      footer={renderFooter()}
    >
      <ThreadBanner query={query} hasMessages={messages.length > 0} />
      {messages.length > 0 ? (
        <ThreadMessages
          listRef={listRef}
          thread={thread}
          messages={messages}
          history={history}
          onScrollToEnd={scrollToEnd}
          onRetry={message => retryWithoutEdit(message.id)}
          onEdit={isReadOnly ? undefined : message => setEditedClientId(message.id)}
        />
      ) : (
        <ThreadFallback query={query} isSupport={target?.kind === 'support'} />
      )}
    </ScreenLayout>
  );
}
