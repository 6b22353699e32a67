import { useNavigation } from '@react-navigation/native';
import { formatTileVariant } from '../../domain/common/formatting.js';
import { MIN_CONFIDENT_SCORE } from '../../domain/catalogue/visualSearch.js';
import { useProductsById } from '../../hooks/useCatalogue.js';
import { ProductRow } from '../catalogue/ProductRow.js';
import { Badge, Button, Column, EmptyState, LoadingState, Row, ScrollContent, Text } from '../ui/index.js';

function ScoreBadge({ score }) {
  const scorePct = Math.floor(score * 100);
  const scoreLabel = scorePct < 1 ? 'Under 1%' : `${scorePct}% match`;
  if (score >= MIN_CONFIDENT_SCORE) return <Badge tone="success" label={scoreLabel} />;

  return (
    <Column gap="xxs" align="flex-end">
      <Badge tone="warning" label="Low confidence" />
      <Text variant="caption" color="secondaryText">
        {scoreLabel}
      </Text>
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

/** matchRequest is the state of the matchTile mutation. */
export function MatchResults({ matchRequest: { data: matches, isError }, onRetry, onRetake }) {
  const isSearching = !matches && !isError;

  return (
    <ScrollContent>
      <Row>
        <Text role="heading" aria-live="polite" variant="heading" fill>
          {isSearching ? 'Searching…' : 'Closest matches'}
        </Text>
        <Button label="Retake" icon="camera" variant="outline" onPress={onRetake} />
      </Row>
      {isSearching && <LoadingState />}
      {matches && <MatchList matches={matches} />}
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
