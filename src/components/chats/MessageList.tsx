import { FlashList, type FlashListRef, type ViewToken } from '@shopify/flash-list';
import { useMemo, useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { sizes } from '../../config/theme';
import { useMarkThreadRead } from '../../hooks/chats/useMarkThreadRead';
import type { MessageHistory } from '../../hooks/chats/useMessageHistory';
import type { ThreadKind } from '../../types/chats';
import { findSeenUnreadMessage } from '../../utils/chats/messageRange';
import type { ThreadMessage } from '../../utils/chats/messages';
import { AdjacentPageStatus } from './AdjacentPageStatus';
import { MessageRow, type MessageHandlers } from './MessageRow';

/** A fraction of the list's height. Within it of the end, the list follows new messages. */
const END_THRESHOLD = 0.2;

const FIXED_POSITION_OPTIONS = { startRenderingFromBottom: true };
const FOLLOWING_POSITION_OPTIONS = {
  ...FIXED_POSITION_OPTIONS,
  autoscrollToBottomThreshold: END_THRESHOLD,
  animateAutoScrollToBottom: false,
};

/** Leaves the end of the last read message visible above the first unread one. */
const ANCHOR_SCROLL_PARAMS = { viewOffset: -sizes.touchTarget };

// A share of the list and not of the message, which can be several screens long.
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 4, minimumViewTime: 100 };

function findAnchorIndex(messages: ThreadMessage[], anchorSequenceNumber: number): number | null {
  const index = messages.findIndex(
    ({ sequenceNumber }) => (sequenceNumber ?? 0) >= anchorSequenceNumber,
  );
  return index === -1 ? null : index;
}

type MessageListProps = MessageHandlers & {
  ref: RefObject<FlashListRef<ThreadMessage> | null>;
  /** Oldest first. */
  messages: ThreadMessage[];
  history: MessageHistory;
  threadKind: ThreadKind | undefined;
};

/** Starts at the anchor of the history's range, or at its end, and marks what the user sees as read. */
export function MessageList({
  ref,
  messages,
  history: { range, olderPage, newerPage, setIsAtEnd },
  ...rowProps
}: MessageListProps): React.JSX.Element {
  const { t } = useTranslation();
  const anchor = range?.anchorSequenceNumber ?? null;
  // A row's day and sender name depend on the message before it. The oldest loaded message is
  // therefore hidden until the next page arrives, so that no visible row changes its height.
  const hiddenCount = olderPage.status === 'none' ? 0 : 1;
  const visibleMessages = useMemo(() => messages.slice(hiddenCount), [messages, hiddenCount]);
  const anchorIndex = anchor === null ? null : findAnchorIndex(visibleMessages, anchor);
  const heightRef = useRef(0);
  const isPositionedRef = useRef(false);
  const [seenSequenceNumber, setSeenSequenceNumber] = useState(0);
  // Following the end before it was seen would move the first unread message off the screen.
  const [hasSeenEnd, setHasSeenEnd] = useState(anchor === null);
  const hasLastMessage = newerPage.status === 'none';
  const canFollowEnd = hasSeenEnd && hasLastMessage;
  useMarkThreadRead(range && findSeenUnreadMessage(range, seenSequenceNumber));

  /** `initialScrollIndex` uses estimated heights, so the rows that it shows do not count as seen. */
  async function handleLoad(): Promise<void> {
    if (anchorIndex !== null) {
      await ref.current?.scrollToIndex({
        index: anchorIndex,
        ...ANCHOR_SCROLL_PARAMS,
        animated: false,
      });
    }
    isPositionedRef.current = true;
    ref.current?.recomputeViewableItems();
  }

  /** FlashList does not always follow its end when the composer or a banner reduces its height. */
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height < heightRef.current && (range?.isAtEnd ?? hasSeenEnd)) {
      ref.current?.scrollToEnd({ animated: false });
    }
    heightRef.current = layout.height;
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    if (canFollowEnd) {
      setIsAtEnd(distanceToEnd <= layoutMeasurement.height * END_THRESHOLD);
    }
  }

  function handleViewableItems({
    viewableItems,
  }: {
    viewableItems: ViewToken<ThreadMessage>[];
  }): void {
    if (!isPositionedRef.current) {
      return;
    }
    const viewableMessages = visibleMessages.filter(({ key }) =>
      viewableItems.some(item => item.key === key),
    );
    // The bottom row can be cut off. It counts as seen with the next row, or at the list's end.
    const sequenceNumbers = viewableMessages
      .slice(0, -1)
      .map(message => message.sequenceNumber ?? 0);
    setSeenSequenceNumber(current => Math.max(current, ...sequenceNumbers));
    if (!canFollowEnd) {
      const isEndVisible = hasLastMessage && viewableMessages.at(-1) === visibleMessages.at(-1);
      setHasSeenEnd(isEndVisible);
      setIsAtEnd(isEndVisible);
    }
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
          isFirstUnread={anchor !== null && item.sequenceNumber === anchor}
          {...rowProps}
        />
      )}
      initialScrollIndex={anchorIndex}
      initialScrollIndexParams={anchorIndex === null ? null : ANCHOR_SCROLL_PARAMS}
      maintainVisibleContentPosition={
        canFollowEnd ? FOLLOWING_POSITION_OPTIONS : FIXED_POSITION_OPTIONS
      }
      onStartReached={olderPage.loadPage}
      onStartReachedThreshold={1}
      onEndReached={newerPage.loadPage}
      onEndReachedThreshold={1}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={handleViewableItems}
      onLoad={handleLoad}
      onLayout={handleLayout}
      onScroll={handleScroll}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={<AdjacentPageStatus {...olderPage} loadLabel={t('threads.loadOlder')} />}
      ListFooterComponent={
        hasLastMessage ? null : (
          <AdjacentPageStatus {...newerPage} loadLabel={t('threads.loadNewer')} />
        )
      }
    />
  );
}
