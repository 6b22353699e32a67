import { useState } from 'react';
import { useController } from 'react-hook-form';
import { buildUniqueRoomName, getBaseRoomName } from '../../../domain/quotes/roomEdits.js';
import { Chip, ChipRow, FieldError, TextField } from '../../ui/index.js';

const COMMON_ROOM_NAMES = ['Living', 'Bedroom', 'Bathroom', 'Kitchen', 'Balcony', 'Dining', 'Passage'];

/** onChoose(baseName) runs after a chip has named the room. */
export function RoomNameField({ form, otherRooms, onChoose }) {
  const { field, fieldState } = useController({ control: form.control, name: 'name' });
  const baseName = getBaseRoomName(field.value);
  const hasCommonName = baseName === '' || COMMON_ROOM_NAMES.includes(baseName);
  // 'stored' and 'typing' both show the text field. Only the latter focuses it.
  const [entryMode, setEntryMode] = useState(hasCommonName ? 'chips' : 'stored');
  const isTyped = entryMode !== 'chips';

  function chooseName(name) {
    setEntryMode('chips');
    field.onChange(buildUniqueRoomName(name, otherRooms));
    onChoose(name);
  }

  return (
    <>
      <ChipRow>
        {COMMON_ROOM_NAMES.map((name) => {
          const isSelected = !isTyped && name === baseName;
          return (
            <Chip
              key={name}
              label={isSelected ? field.value : name}
              isSelected={isSelected}
              aria-selected={isSelected}
              onPress={() => chooseName(name)}
            />
          );
        })}
        <Chip
          label="Other name"
          icon="edit-2"
          isSelected={isTyped}
          aria-selected={isTyped}
          onPress={() => setEntryMode('typing')}
        />
      </ChipRow>
      {isTyped ? (
        <TextField
          form={form}
          name="name"
          label="Room name"
          type="name"
          autoFocus={entryMode === 'typing'}
          nextFieldName="length.value"
        />
      ) : (
        <FieldError message={fieldState.error?.message} />
      )}
    </>
  );
}
