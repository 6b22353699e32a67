import { List, ListItem } from './List.js';
import { Spinner } from '../feedback/LoadingState.js';
import { Notice } from '../feedback/Notice.js';
import { QueryBoundary } from '../feedback/QueryBoundary.js';
import { useRefreshControl } from './useRefreshControl.js';

export function getPagedItems(infiniteData) {
  return infiniteData?.pages.flatMap((page) => page.items) ?? [];
}

/** Shows that a refresh or a further page failed while older data is on screen. */
export function RefreshErrorNotice({ query }) {
  if (!query.error || !query.currentData || query.isFetching) return null;

  return (
    <ListItem gap="sm">
      <Notice message={query.error.userMessage} action={{ label: 'Retry', onPress: () => query.refetch() }} />
    </ListItem>
  );
}

/** A List over an RTK Query infinite query whose pages are { items, nextCursor }. header stays while it loads. */
export function PagedList({ query, onRefresh, header, emptyState, ...listProps }) {
  const refreshControl = useRefreshControl(() => Promise.all([query.refetch(), onRefresh?.()]));
  if (!query.currentData && !header && !listProps.isInSheet) {
    return <QueryBoundary query={query} skeleton="list" />;
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  return (
    <>
      <RefreshErrorNotice query={query} />
      <List
        items={getPagedItems(query.currentData)}
        refreshControl={refreshControl}
        onEndReached={loadNextPage}
        ListHeaderComponent={header && <ListItem>{header}</ListItem>}
        ListFooterComponent={query.isFetchingNextPage ? <Spinner size="small" /> : null}
        emptyState={
          <QueryBoundary query={query} isCompact>
            {() => emptyState}
          </QueryBoundary>
        }
        {...listProps}
      />
    </>
  );
}
