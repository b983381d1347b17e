import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, RefreshControl, StyleSheet, View } from 'react-native';
import { spacing, useColors } from '../../config/theme';
import type { PagedQuery } from '../../hooks/common/usePagedQuery';
import { usePullToRefresh } from '../../hooks/common/usePullToRefresh';
import { Button } from './Button';
import { Overline } from './Overline';
import { QueryFallback } from './QueryFallback';
import { StaleDataBanner } from './StaleDataBanner';

const ROW_BLOCK_HEIGHTS = [76, 76, 76, 76];

type PagedQueryState = Omit<PagedQuery<unknown>, 'data'>;

type PagedListProps<Item> = {
  /** A screen can replace `data` with groups of the loaded records. */
  query: PagedQueryState & { data: Item[] | undefined };
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
  /** A heading appears above each item whose group title differs from the previous item's. */
  getGroupTitle?: (item: Item) => string;
  /** Replaces the refetch of `query`, when the header has queries of its own. */
  onRefresh?: () => Promise<unknown>;
};

/** A list with its loading, empty, error and offline states, pull to refresh and pagination. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  header,
  footer,
  getGroupTitle,
  onRefresh = query.refetch,
}: PagedListProps<Item>): React.JSX.Element {
  const refreshProps = usePullToRefresh(onRefresh);
  const items = query.data ?? [];

  function renderRow({ item, index }: { item: Item; index: number }): ReactElement {
    const previousItem = items[index - 1];
    const groupTitle = getGroupTitle?.(item);
    const isFirstInGroup = !previousItem || getGroupTitle?.(previousItem) !== groupTitle;
    return (
      <View style={styles.row}>
        {groupTitle !== undefined && isFirstInGroup && <Overline>{groupTitle}</Overline>}
        {renderItem(item)}
      </View>
    );
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
      void query.fetchNextPage();
    }
  }

  const fallbackQuery = { error: query.error, isFetching: query.isFetching, refetch: onRefresh };
  return (
    <FlashList
      data={items}
      keyExtractor={item => item.id}
      renderItem={renderRow}
      onEndReached={loadNextPage}
      refreshControl={<RefreshControl {...refreshProps} />}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <View />
          <StaleDataBanner query={query} />
          {header}
        </View>
      }
      ListEmptyComponent={
        <View style={styles.row}>
          {query.data ? (
            emptyState
          ) : (
            <QueryFallback query={fallbackQuery} blockHeights={ROW_BLOCK_HEIGHTS} />
          )}
        </View>
      }
      ListFooterComponent={
        <>
          <NextPageStatus query={query} />
          {footer}
        </>
      }
    />
  );
}

function NextPageStatus({ query }: { query: PagedQueryState }): React.JSX.Element | null {
  const { t } = useTranslation();
  const colors = useColors();

  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator aria-label={t('common.loading')} color={colors.link} style={styles.row} />
    );
  }
  if (query.hasNextPage) {
    return <Button variant="text" label={t('common.loadMore')} onPress={query.fetchNextPage} />;
  }
  return null;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.xxl },
  // The header's empty first child adds a top gap only when something follows it.
  header: { gap: spacing.md },
  row: { gap: spacing.md, paddingTop: spacing.md },
});
