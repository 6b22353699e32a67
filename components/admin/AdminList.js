import {
  ActionBar,
  Column,
  DetailLayout,
  List,
  QueryBoundary,
  RefreshErrorNotice,
  SearchBar,
  useRefreshControl,
} from '../ui/index.js';

/** The layout of an admin list: an optional search field, the items of query, and buttons. */
export function AdminList({ title, subtitle, action, query, searchProps, buttons, ...listProps }) {
  const refreshControl = useRefreshControl(query.refetch);

  return (
    <DetailLayout title={title} subtitle={subtitle} action={action}>
      {searchProps && <SearchBar {...searchProps} />}
      <Column fill>
        <RefreshErrorNotice query={query} />
        <QueryBoundary query={query} skeleton="list">
          {() => <List gap="sm" topGap="md" refreshControl={refreshControl} {...listProps} />}
        </QueryBoundary>
      </Column>
      <ActionBar>{buttons}</ActionBar>
    </DetailLayout>
  );
}
