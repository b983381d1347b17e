import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Card, Divider } from '../common';

const INITIAL_ITEM_COUNT = 5;
const ITEMS_PER_EXPANSION = 25;

type ExpandableListCardProps<Item> = {
  title: string;
  /** The first of `totalCount` items. */
  items: Item[];
  totalCount: number;
  renderItem: (item: Item) => ReactNode;
  /** Shown above the items. */
  children?: ReactNode;
};

export function ExpandableListCard<Item>({
  title,
  items,
  totalCount,
  renderItem,
  children,
}: ExpandableListCardProps<Item>): React.JSX.Element | null {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ITEM_COUNT);
  const hasHiddenItems = visibleCount < items.length;

  if (items.length === 0) {
    return null;
  }
  return (
    <Card title={title}>
      {children}
      {items.slice(0, visibleCount).map((item, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {renderItem(item)}
        </Fragment>
      ))}
      {hasHiddenItems && (
        <Button
          variant="text"
          label={t('common.loadMore')}
          onPress={() => setVisibleCount(visibleCount + ITEMS_PER_EXPANSION)}
        />
      )}
      {!hasHiddenItems && totalCount > items.length && (
        <AppText variant="caption" color="mutedText" align="center">
          {t('imports.remainingItems', { count: totalCount - items.length })}
        </AppText>
      )}
    </Card>
  );
}
