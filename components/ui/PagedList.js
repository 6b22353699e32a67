import { List, ListItem } from './List.js';
import { Spinner } from './LoadingState.js';
import { Notice } from './Notice.js';
import { QueryBoundary } from './QueryBoundary.js';
import { useRefreshControl } from './useRefreshControl.js';

export function getPagedItems(infiniteData) {
  return infiniteData.pages.flatMap((page) => page.items);
}

/** Shows that a refresh or a further page failed while older data is on screen. */
export function RefreshErrorNotice({ query }) {
  if (!query.error || query.isFetching) return null;

  return (
    <ListItem gap="sm">
      <Notice message={query.error.userMessage} action={{ label: 'Retry', onPress: () => query.refetch() }} />
    </ListItem>
  );
}

/** A List over an RTK Query infinite query whose pages are { items, nextCursor }. */
export function PagedList({ query, onRefresh, ...listProps }) {
  const refreshControl = useRefreshControl(() => Promise.all([query.refetch(), onRefresh?.()]));

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  return (
    <QueryBoundary
      query={query}
      skeleton={listProps.isInSheet ? undefined : 'list'}
      isCompact={listProps.isInSheet}
    >
      {(infiniteData) => (
        <>
          <RefreshErrorNotice query={query} />
          <List
            items={getPagedItems(infiniteData)}
            refreshControl={refreshControl}
            onEndReached={loadNextPage}
            ListFooterComponent={query.isFetchingNextPage ? <Spinner size="small" /> : null}
            {...listProps}
          />
        </>
      )}
    </QueryBoundary>
  );
}
