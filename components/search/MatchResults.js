import { useNavigation } from '@react-navigation/native';
import { formatTileVariant } from '../../domain/common/formatting.js';
import { MIN_CONFIDENT_SCORE } from '../../domain/catalogue/visualSearch.js';
import { useProductsById } from '../../hooks/useCatalogue.js';
import { ProductRow } from '../catalogue/ProductRow.js';
import {
  Badge,
  Button,
  Column,
  EmptyState,
  IconButton,
  LoadingState,
  Row,
  ScrollContent,
  SecondaryText,
  Text,
} from '../ui/index.js';

const PHOTO_ISSUE_STATES = {
  dark: {
    icon: 'moon',
    title: 'This photo is too dark',
    message: 'Try again in better light, or with the torch on.',
  },
  blank: {
    icon: 'square',
    title: 'No tile to be seen',
    message: 'Fill the square with the tile, away from glare.',
  },
  blurred: {
    icon: 'aperture',
    title: 'This photo is blurred',
    message: 'The tile’s pattern has to be in focus.',
  },
};

function ScoreBadge({ score }) {
  const scorePct = Math.floor(score * 100);
  const scoreLabel = scorePct < 1 ? 'Under 1%' : `${scorePct}% match`;
  if (score >= MIN_CONFIDENT_SCORE) return <Badge tone="success" label={scoreLabel} />;

  return (
    <Column gap="xxs" align="flex-end">
      <Badge tone="warning" label="Low confidence" />
      <SecondaryText variant="caption">{scoreLabel}</SecondaryText>
    </Column>
  );
}

function MatchRow({ product, score }) {
  const navigation = useNavigation();

  return (
    <ProductRow
      product={product}
      trailing={<ScoreBadge score={score} />}
      onPress={() => navigation.navigate('ProductDetail', { productId: product.id })}
      subtitle={formatTileVariant(product)}
    />
  );
}

function MatchList({ matches }) {
  const navigation = useNavigation();
  const productsById = useProductsById(matches.map(({ productId }) => productId));
  const knownMatches = matches.filter(({ productId }) => productsById.has(productId));

  if (knownMatches.length === 0) {
    return (
      <EmptyState
        icon="search"
        title="No matching tiles"
        message="Only products with images can be found by photo."
        isCompact
      />
    );
  }
  const [bestRow, ...otherRows] = knownMatches.map(({ productId, score }) => (
    <MatchRow key={productId} product={productsById.get(productId)} score={score} />
  ));

  return (
    <Column>
      {bestRow}
      <Button
        label="See it in a room"
        icon="home"
        variant="outline"
        onPress={() => navigation.navigate('RoomPreview', { productId: knownMatches[0].productId })}
      />
      {otherRows}
    </Column>
  );
}

function getHeading({ data, isError }) {
  if (data?.photoIssue) return 'Try another photo';
  return data || isError ? 'Closest matches' : 'Searching…';
}

/** matchRequest is the state of the matchTile mutation. libraryActions is null for a photo from the camera. */
export function MatchResults({ matchRequest, libraryActions, onRetry, onRetake }) {
  const { data, isError } = matchRequest;
  const anotherPhotoAction = libraryActions
    ? { label: 'Choose another photo', icon: 'image', onPress: libraryActions.onPickPhoto }
    : { label: 'Take another photo', icon: 'camera', onPress: onRetake };

  return (
    <ScrollContent>
      <Row>
        <Text role="heading" aria-live="polite" variant="heading" fill>
          {getHeading(matchRequest)}
        </Text>
        {libraryActions && (
          <IconButton icon="crop" label="Adjust the frame" onPress={libraryActions.onAdjustFrame} />
        )}
        <Button label="Retake" icon="camera" variant="outline" onPress={onRetake} />
      </Row>
      {!data && !isError && <LoadingState />}
      {data?.photoIssue && (
        <EmptyState {...PHOTO_ISSUE_STATES[data.photoIssue]} action={anotherPhotoAction} isCompact />
      )}
      {data && !data.photoIssue && <MatchList matches={data.matches} />}
      {isError && (
        <EmptyState
          icon="alert-triangle"
          title="Search unavailable, try again"
          message="Your photo is still here."
          action={{ label: 'Try again', icon: 'refresh-cw', onPress: onRetry }}
          isCompact
        />
      )}
    </ScrollContent>
  );
}
