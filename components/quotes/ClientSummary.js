import { OwnerName } from '../account/OwnerName.js';
import { Avatar, ListRow } from '../ui/index.js';

/** The client and site of a quote or an order, with its status badge. */
export function ClientSummary({ record, badge }) {
  return (
    <>
      <ListRow
        title={record.clientName}
        subtitle={record.siteName}
        leading={<Avatar name={record.clientName} />}
        trailing={badge}
        padding="none"
      />
      <OwnerName ownerId={record.ownerId} suffix="read-only" />
    </>
  );
}
