import { buildTimeline } from '../../domain/crm/timeline.js';
import { useListLeadRecordsInfiniteQuery } from '../../store/leadApi.js';
import { getPagedItems } from '../ui/index.js';

/** Returns the part of an infinite query's result that PagedList reads, over both of the timeline's queries. */
function combineTimelineQueries(activitiesQuery, quotesQuery) {
  const queries = [activitiesQuery, quotesQuery];
  const items = buildTimeline({
    activities: getPagedItems(activitiesQuery.currentData),
    quotes: getPagedItems(quotesQuery.currentData),
    hasOlderActivities: activitiesQuery.hasNextPage,
  });
  const unfinishedQueries = queries.filter(({ hasNextPage }) => hasNextPage);

  return {
    currentData: queries.every(({ currentData }) => currentData) ? { pages: [{ items }] } : undefined,
    error: activitiesQuery.error ?? quotesQuery.error,
    isFetching: queries.some(({ isFetching }) => isFetching),
    isFetchingNextPage: queries.some(({ isFetchingNextPage }) => isFetchingNextPage),
    hasNextPage: unfinishedQueries.length > 0,
    fetchNextPage: () => unfinishedQueries.forEach((query) => query.fetchNextPage()),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}

/** Returns the query of a lead's tab. The Activity tab also has the events of the lead's quotes. */
export function useLeadRecords(leadKey, collectionName) {
  const isTimeline = collectionName === 'Activity';
  const recordsQuery = useListLeadRecordsInfiniteQuery({ ...leadKey, collectionName });
  const quotesQuery = useListLeadRecordsInfiniteQuery(
    { ...leadKey, collectionName: 'Quote' },
    { skip: !isTimeline },
  );
  return isTimeline ? combineTimelineQueries(recordsQuery, quotesQuery) : recordsQuery;
}
