import { createThemedStyles, radii, spacing } from '../../theme/index.js';
import { Thumbnail } from '../media/MediaImage.js';
import { IconTile, Row, Text, Touchable } from '../ui/index.js';

const THUMBNAIL_SIZE = 32;

/** surfaces are { id, name, product }, where product is undefined for a plain surface. */
export function SurfaceTabs({ surfaces, selectedId, onSelect }) {
  const styles = useStyles();

  return (
    <Row role="tablist">
      {surfaces.map(({ id, name, product }) => (
        <Touchable
          key={id}
          role="tab"
          aria-selected={id === selectedId}
          onPress={() => onSelect(id)}
          style={[styles.tab, id === selectedId && styles.selected]}
        >
          {product ? (
            <Thumbnail url={product.thumbnailUrl} size={THUMBNAIL_SIZE} />
          ) : (
            <IconTile icon="plus" tone="neutral" size={THUMBNAIL_SIZE} />
          )}
          <Text
            variant="detailStrong"
            color={id === selectedId ? 'primary' : 'text'}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.label}
          >
            {name}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    padding: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
  },
  selected: { borderColor: colors.primary },
  label: { flexShrink: 1 },
}));
