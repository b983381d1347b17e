import SearchX from 'lucide-react-native/icons/search-x';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { SearchText } from '../../hooks/common/useSearchText';
import { EmptyState } from './EmptyState';
import { PagedList } from './PagedList';
import { SearchBox } from './SearchBox';

export type SearchableListProps<Item extends { id: string }> = ComponentProps<
  typeof PagedList<Item>
> & {
  searchText: SearchText;
  searchPlaceholder: string;
  noMatchesMessage?: string;
};

/** A PagedList under a search box. `emptyState` shows only while nothing is searched for. */
export function SearchableList<Item extends { id: string }>({
  searchText,
  searchPlaceholder,
  noMatchesMessage,
  header,
  emptyState,
  ...listProps
}: SearchableListProps<Item>): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <PagedList
      {...listProps}
      header={
        <>
          <SearchBox placeholder={searchPlaceholder} {...searchText.searchBoxProps} />
          {header}
        </>
      }
      emptyState={
        searchText.search ? (
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title={t('common.noMatchesTitle')}
            message={noMatchesMessage ?? t('common.noMatchesMessage')}
          />
        ) : (
          emptyState
        )
      }
    />
  );
}
