import { formatTileVariant, joinDetails } from '../../domain/common/formatting.js';
import { Thumbnail } from '../media/MediaImage.js';
import { ListRow } from '../ui/index.js';

export function ProductRow({ product, ...rowProps }) {
  return (
    <ListRow
      title={product.name}
      subtitle={joinDetails(formatTileVariant(product), product.brand)}
      leading={<Thumbnail url={product.thumbnailUrl} />}
      padding="sm"
      {...rowProps}
    />
  );
}
