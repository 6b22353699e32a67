import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { formatTileVariant } from '../../domain/common/formatting.js';
import { calculateCropPosition } from '../../domain/rooms/surfaceCrop.js';
import { useRoomImage } from '../../hooks/useRoomImage.js';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../theme/index.js';
import { Thumbnail } from '../media/MediaImage.js';
import {
  Button,
  Card,
  Column,
  IconButton,
  Row,
  SecondaryText,
  Spinner,
  Text,
  Touchable,
} from '../ui/index.js';
import { AreaRate } from './AreaRate.js';

const FADE_DURATION_MS = 200;
// Three cards fit on a phone's screen.
const IMAGE_ASPECT_RATIO = 2.1;

function ComparisonImage({ design, product, contentPosition, onPress }) {
  const { currentData: image, error, isFetching, refetch } = useRoomImage(design);

  if (image?.missingImageProductIds.includes(product.id)) {
    return <SecondaryText align="center">This tile has no image yet, so it can’t be laid.</SecondaryText>;
  }
  if (image) {
    return (
      <Touchable
        aria-label={`See ${product.name} in the whole room`}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      >
        <Image
          source={{ uri: image.uri }}
          contentPosition={contentPosition}
          transition={FADE_DURATION_MS}
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      </Touchable>
    );
  }
  if (!error || isFetching) return <Spinner />;

  return (
    <>
      <SecondaryText role="alert" align="center">
        {error.userMessage}
      </SecondaryText>
      <Button label="Retry" icon="refresh-cw" variant="text" onPress={() => refetch()} />
    </>
  );
}

/** product laid on surface in design. Without onRemove it cannot be removed. */
export function ComparisonCard({ design, surface, product, onOpen, onAddToQuote, onRemove }) {
  const styles = useStyles();
  const cropPosition = calculateCropPosition(design.sceneId, surface, IMAGE_ASPECT_RATIO);
  const contentPosition = { top: `${Math.round(cropPosition * 100)}%`, left: '50%' };

  return (
    <Card gap="none" style={styles.card}>
      <View style={styles.picture}>
        <ComparisonImage
          design={design}
          product={product}
          contentPosition={contentPosition}
          onPress={onOpen}
        />
        {onRemove && (
          <IconButton
            icon="x"
            label={`Remove ${product.name}`}
            variant="overlay"
            onPress={onRemove}
            style={styles.removeButton}
          />
        )}
      </View>
      <Row style={styles.details}>
        <Thumbnail url={product.thumbnailUrl} size={40} />
        <Row gap="xs" justify="space-between" wrap fill>
          <Column style={styles.names}>
            <Text variant="detailStrong" numberOfLines={2}>
              {product.name}
            </Text>
            <SecondaryText variant="caption">{formatTileVariant(product)}</SecondaryText>
          </Column>
          <AreaRate product={product} />
        </Row>
        <IconButton
          icon="plus"
          label={`Add ${product.name} to quote`}
          variant="tinted"
          isDisabled={!product.active}
          onPress={onAddToQuote}
        />
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: 0 },
  picture: {
    aspectRatio: IMAGE_ASPECT_RATIO,
    // Keeps a message clear of the remove button.
    paddingHorizontal: MIN_TOUCH_SIZE + spacing.md,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.neutralTint,
  },
  removeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  details: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  names: { flexShrink: 1 },
}));
