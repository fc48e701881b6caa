import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { colors, sizes } from '@/shared/theme';

import { QueryPlaceholder, type QueryState } from '../feedback/QueryBoundary';
import { ListCell } from './ListCell';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

function ItemSeparator() {
  return <View className="h-3" />;
}

type PagedListProps<Item> = Pick<
  FlashListProps<Item>,
  'renderItem' | 'keyExtractor' | 'getItemType' | 'ItemSeparatorComponent' | 'extraData'
> & {
  /** Undefined until the first page has loaded. */
  items: readonly Item[] | undefined;
  /** The result of a `createPagedQuery` hook, or of a plain query for a single page. */
  query: QueryState<unknown> & {
    isFetchingNextPage?: boolean;
    fetchNextPage?: () => unknown;
  };
  emptyState: ReactElement;
  /** Scrolls with the list. */
  header?: ReactNode;
  skeleton?: ReactNode;
  errorTitle?: string;
};

/** A list with loading, error and empty states, which pages on scroll and refreshes on pull. */
export function PagedList<Item>({
  items,
  query,
  emptyState,
  header,
  skeleton,
  errorTitle,
  ...listProps
}: PagedListProps<Item>) {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(query.refetch);

  return (
    <FlashList
      data={items}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={ItemSeparator}
      ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : null}
      ListEmptyComponent={
        items ? (
          emptyState
        ) : (
          <QueryPlaceholder query={query} skeleton={skeleton} errorTitle={errorTitle} />
        )
      }
      ListFooterComponent={
        query.isFetchingNextPage ? <ActivityIndicator color={colors.lime} className="py-4" /> : null
      }
      onEndReached={query.fetchNextPage}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      // Otherwise an item inserted at the top would appear above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: sizes.gutter, paddingBottom: bottomInset + 24 }}
      {...listProps}
    />
  );
}
