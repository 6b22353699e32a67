import { DetailLayout } from '../layout/DetailLayout.js';
import { QueryBoundary } from './QueryBoundary.js';

/** A detail screen whose query has no data yet: it is loading, or has failed. */
export function PendingScreen({ title, query }) {
  return (
    <DetailLayout title={title}>
      <QueryBoundary query={query} />
    </DetailLayout>
  );
}
