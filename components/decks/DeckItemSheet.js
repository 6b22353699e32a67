import { useForm, useWatch } from 'react-hook-form';
import { formatProductName, formatTileVariant } from '../../domain/common/formatting.js';
import { formatDeckRoom } from '../../domain/decks/decks.js';
import { deckNoteSchema } from '../../domain/decks/deckSchemas.js';
import { Thumbnail } from '../media/MediaImage.js';
import { CheckboxField } from '../forms/CheckboxField.js';
import { createFormResolver } from '../forms/createFormResolver.js';
import { Button, FormSheet, Row, SecondaryText, Sheet, Text, TextField } from '../ui/index.js';

function getHeaderProps(product) {
  return {
    title: formatProductName(product),
    subtitle: product && formatTileVariant(product),
    leading: <Thumbnail url={product?.thumbnailUrl} />,
  };
}

function ItemLinks({ product, onOpen }) {
  return (
    <Row wrap>
      {Boolean(product?.thumbnailUrl) && (
        <Button label="See it in a room" icon="home" variant="outline" fill onPress={() => onOpen('room')} />
      )}
      <Button label="Open product" icon="grid" variant="outline" fill onPress={() => onOpen('product')} />
    </Row>
  );
}

/** Closes with { note, hasRoom, link }. link is 'room' or 'product' if the user asked to open one. */
export function DeckItemSheet({ item, product, onClose }) {
  const form = useForm({
    defaultValues: { note: item.note, hasRoom: 'room' in item },
    resolver: createFormResolver(deckNoteSchema),
  });
  const hasRoom = useWatch({ control: form.control, name: 'hasRoom' });
  const roomLabel = item.room ? formatDeckRoom(item.room) : 'A room that suits this tile';

  return (
    <FormSheet {...getHeaderProps(product)} form={form} submitLabel="Done" onSubmit={onClose}>
      <TextField form={form} name="note" label="Note" type="multiline" placeholder="Where it goes, and why" />
      {product?.thumbnailUrl || item.room ? (
        <CheckboxField
          form={form}
          name="hasRoom"
          title="Show a room on its slide"
          subtitle={hasRoom ? roomLabel : 'The slide shows only the tile'}
        />
      ) : (
        <SecondaryText>This tile has no image, so its slide can’t show a room.</SecondaryText>
      )}
      <ItemLinks
        product={product}
        onOpen={(link) => form.handleSubmit((values) => onClose({ ...values, link }))()}
      />
    </FormSheet>
  );
}

/** Shows the whole note. Closes with { link }, as DeckItemSheet does. */
export function ReadOnlyDeckItemSheet({ item, product, onClose }) {
  return (
    <Sheet {...getHeaderProps(product)}>
      <ItemLinks product={product} onOpen={(link) => onClose({ link })} />
      {item.note === '' ? <SecondaryText>No note</SecondaryText> : <Text selectable>{item.note}</Text>}
    </Sheet>
  );
}
