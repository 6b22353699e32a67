import { IconTile } from './IconTile.js';
import { ListRow, RowCard } from './ListRow.js';

/** Replaces a stored record that failed validation. */
export function UnreadableRow({ id, isInSheet }) {
  const Container = isInSheet ? ListRow : RowCard;

  return (
    <Container
      title="This record can’t be read"
      subtitle={`Ask your admin to check it. Reference: ${id}`}
      leading={<IconTile icon="alert-triangle" tone="warning" />}
    />
  );
}
