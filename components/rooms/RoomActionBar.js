import { useNavigation } from '@react-navigation/native';
import { useProductsById } from '../../hooks/useCatalogue.js';
import { createThemedStyles, radii, spacing } from '../../theme/index.js';
import { useAddToDeck } from '../decks/useAddToDeck.js';
import { useQuoteRoom } from '../quotes/useQuoteRoom.js';
import { ActionBar, Button, Column, Icon, Text, Touchable, useToastAction } from '../ui/index.js';

function CaptionedButton({ icon, caption, label = caption, isDisabled, onPress }) {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={18} color="primary" />
      <Text variant="captionStrong" color="primary" maxFontSizeMultiplier={1.3}>
        {caption}
      </Text>
    </Touchable>
  );
}

/** room is a result of useRoomDesign, and params are the route's. */
export function RoomActionBar({ room: { design, surface, surfaces }, params }) {
  const navigation = useNavigation();
  const addToDeck = useAddToDeck();
  const quoteRoom = useQuoteRoom();
  const quotation = useToastAction(() => quoteRoom(design, params));
  const tiledSurface = [surface, ...surfaces].find(({ product }) => product);
  const deckProduct = useProductsById().get(params.deckId ? params.productId : tiledSurface?.product.id);
  const deckUpdate = useToastAction(() => addToDeck(deckProduct, { room: design, deckId: params.deckId }));

  return (
    <ActionBar>
      <CaptionedButton
        icon="columns"
        caption="Compare"
        onPress={() => navigation.navigate('Compare', { ...params, design, surfaceId: tiledSurface.id })}
        isDisabled={!tiledSurface}
      />
      {params.deckId ? (
        <Button
          label="Save to deck"
          icon="layers"
          fill
          isDisabled={!deckProduct}
          isLoading={deckUpdate.isPending}
          onPress={deckUpdate.run}
        />
      ) : (
        <>
          <CaptionedButton
            icon="layers"
            caption="Deck"
            label="Add to deck"
            onPress={deckUpdate.run}
            isDisabled={!tiledSurface}
          />
          <Column fill>
            <Button label="Quote this room" fill onPress={quotation.run} />
          </Column>
        </>
      )}
    </ActionBar>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minWidth: 64,
    alignSelf: 'stretch',
    padding: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.primaryTint,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.45 },
}));
