import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useProductsById } from '../../hooks/useCatalogue.js';
import { radii } from '../../theme/index.js';
import { useAddToDeck } from '../decks/useAddToDeck.js';
import { useQuoteRoom } from '../quotes/useQuoteRoom.js';
import { ActionBar, Button, Column, IconButton, useToastAction } from '../ui/index.js';

/** room is a result of useRoomDesign, and params are the route's. */
export function RoomActionBar({ room: { design, surface, surfaces }, params }) {
  const navigation = useNavigation();
  const addToDeck = useAddToDeck();
  const quoteRoom = useQuoteRoom();
  const quotation = useToastAction(() => quoteRoom(design, params));
  const tiledSurface = [surface, ...surfaces].find(({ product }) => product);
  const deckProduct = useProductsById().get(params.deckId ? params.productId : tiledSurface?.product.id);
  const deckUpdate = useToastAction(() => addToDeck(deckProduct, { room: design, deckId: params.deckId }));
  const iconButtonProps = { variant: 'tinted', isDisabled: !tiledSurface, style: styles.iconButton };

  return (
    <ActionBar>
      <IconButton
        icon="columns"
        label="Compare"
        onPress={() => navigation.navigate('Compare', { design, surfaceId: tiledSurface.id })}
        {...iconButtonProps}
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
          <IconButton icon="layers" label="Add to deck" onPress={deckUpdate.run} {...iconButtonProps} />
          <Column fill>
            <Button label="Quote this room" icon="plus" onPress={quotation.run} />
          </Column>
        </>
      )}
    </ActionBar>
  );
}

const styles = StyleSheet.create({ iconButton: { width: 52, height: 52, borderRadius: radii.md } });
