import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { useProductsById } from '../../hooks/useCatalogue.js';
import { useSession } from '../../hooks/useSession.js';
import { createThemedStyles, radii, spacing, useTheme } from '../../theme/index.js';
import { MediaImage } from '../media/MediaImage.js';
import { Column, IconButton, Row, Text } from '../ui/index.js';

const COLLAGE_IMAGE_COUNT = 4;

/** The first products of items, side by side. */
export function DeckCollage({ items, style }) {
  const styles = useStyles();
  const productsById = useProductsById();

  return (
    <Row gap="none" align="stretch" style={style}>
      {items.slice(0, COLLAGE_IMAGE_COUNT).map(({ productId }) => (
        <MediaImage key={productId} url={productsById.get(productId)?.thumbnailUrl} style={styles.fill} />
      ))}
      {items.length === 0 && <MediaImage url={null} style={styles.fill} />}
    </Row>
  );
}

/** A preview of the cover slide. Without onEdit it is read-only. */
export function DeckCover({ deck, onEdit }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { company } = useSession();

  return (
    <View style={styles.cover}>
      <LinearGradient colors={colors.headerGradient} style={styles.titlePanel}>
        {company.logoUrl ? (
          <MediaImage url={company.logoUrl} contentFit="contain" style={styles.logo} />
        ) : (
          <Text variant="overline" color="onPrimary" numberOfLines={1}>
            {company.name}
          </Text>
        )}
        <Column>
          <Text variant="amount" color="onPrimary" numberOfLines={3}>
            {deck.title}
          </Text>
          <Text variant="caption" color="onPrimarySecondary" numberOfLines={2}>
            {deck.clientName}
          </Text>
        </Column>
      </LinearGradient>
      <DeckCollage items={deck.items} style={styles.fill} />
      {onEdit && (
        <IconButton
          icon="edit-2"
          label="Edit title, client and prices"
          variant="overlay"
          onPress={onEdit}
          style={styles.editButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cover: { minHeight: 184, flexDirection: 'row', borderRadius: radii.lg, overflow: 'hidden' },
  titlePanel: { width: '50%', padding: spacing.lg, gap: spacing.sm, justifyContent: 'space-between' },
  logo: { width: 40, height: 40, borderRadius: radii.sm, backgroundColor: colors.onPrimary },
  fill: { flex: 1 },
  editButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
