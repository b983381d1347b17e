import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { sizes, useColors } from '../../config/theme';
import type { OlderMessages } from '../../hooks/chats/useMessageHistory';
import type { ThreadKind } from '../../types/chats';
import type { ThreadMessage } from '../../utils/chats/messages';
import { Button } from '../common';
import { MessageRow, type MessageHandlers } from './MessageRow';

/** A fraction of the list's height. Within it of the end, the list follows new messages. */
const END_THRESHOLD = 0.2;

const SCROLL_POSITION_OPTIONS = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: END_THRESHOLD,
  animateAutoScrollToBottom: false,
};

type MessageListProps = MessageHandlers & {
  ref: Ref<FlashListRef<ThreadMessage>>;
  /** Oldest first. */
  messages: ThreadMessage[];
  olderMessages: OlderMessages;
  threadKind: ThreadKind | undefined;
  onIsAtEndChange: (isAtEnd: boolean) => void;
  onHeightDecrease: () => void;
};

export function MessageList({
  ref,
  messages,
  olderMessages,
  onIsAtEndChange,
  onHeightDecrease,
  ...rowProps
}: MessageListProps): React.JSX.Element {
  // A row's day and sender name depend on the message before it. The oldest loaded message is
  // therefore hidden until the next page arrives, so that no visible row changes its height.
  const hiddenCount = olderMessages.status === 'none' ? 0 : 1;
  const visibleMessages = useMemo(() => messages.slice(hiddenCount), [messages, hiddenCount]);
  const heightRef = useRef(0);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height < heightRef.current) {
      onHeightDecrease();
    }
    heightRef.current = layout.height;
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    onIsAtEndChange(distanceToEnd <= layoutMeasurement.height * END_THRESHOLD);
  }

  return (
    <FlashList
      ref={ref}
      data={visibleMessages}
      keyExtractor={message => message.key}
      renderItem={({ item, index }) => (
        <MessageRow
          message={item}
          previousMessage={messages[hiddenCount + index - 1]}
          nextMessage={messages[hiddenCount + index + 1]}
          {...rowProps}
        />
      )}
      maintainVisibleContentPosition={SCROLL_POSITION_OPTIONS}
      onStartReached={olderMessages.loadPage}
      onStartReachedThreshold={1}
      onLayout={handleLayout}
      onScroll={handleScroll}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={<OlderMessagesStatus {...olderMessages} />}
    />
  );
}

/** Has the same height in every state, so that the rows under it do not move. */
function OlderMessagesStatus({ status, loadPage }: OlderMessages): React.JSX.Element {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.header}>
      {status === 'loading' && (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.link} />
      )}
      {status === 'available' && (
        <Button variant="text" label={t('threads.loadOlder')} onPress={loadPage} />
      )}
      {status === 'failed' && (
        <Button variant="text" label={t('threads.retryOlder')} onPress={loadPage} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
