import { useFieldArray } from 'react-hook-form';
import { buildOpeningInput } from '../../../domain/quotes/roomInput.js';
import { MAX_OPENING_COUNT } from '../../../domain/quotes/rooms.js';
import { useSession } from '../../../hooks/useSession.js';
import { Chip, Column, FieldRow, IconButton, Row, SecondaryText, TextField } from '../../ui/index.js';
import { DimensionField, listDimensionFields } from './DimensionField.js';

// Sizes are the usual width, height and sill height.
const OPENING_KINDS = {
  door: { label: 'Door', sizesInMeters: ['0.75', '2.1', '0'], sizesInFeet: ['2.5', '7', '0'] },
  window: { label: 'Window', sizesInMeters: ['1.2', '1.2', '0.9'], sizesInFeet: ['4', '4', '3'] },
};

function buildDefaultOpening(kind, scale) {
  const { sizesInMeters, sizesInFeet } = OPENING_KINDS[kind];
  const sizes = scale === 'meters' ? sizesInMeters : sizesInFeet;
  const [width, height, sillHeight] = sizes.map((value) => ({ value, inches: '0' }));
  return { kind, width, height, sillHeight, count: 1 };
}

function OpeningFields({ form, scale, index, kind, onRemove }) {
  const { label } = OPENING_KINDS[kind];
  const title = `${label} ${index + 1}`;
  const path = `openings.${index}`;
  const countName = `${path}.count`;
  const sizeNames = listDimensionFields(`${path}.width`, `${path}.height`);
  const fitsOneRow = kind === 'door' && scale !== 'feetAndInches';

  const renderDimension = (name, fieldLabel, accessibleName = name) => (
    <DimensionField
      form={form}
      scale={scale}
      name={`${path}.${name}`}
      label={fieldLabel}
      accessibleName={`${title} ${accessibleName}`}
    />
  );
  const countAndRemoval = (
    <>
      <TextField
        form={form}
        name={countName}
        label={`${label}s`}
        aria-label={`${title} count`}
        type="integer"
        fill
      />
      <Column justify="center">
        <IconButton icon="x" label={`Remove ${title}`} variant="plain" onPress={onRemove} />
      </Column>
    </>
  );

  return (
    <Column gap="sm">
      <SecondaryText>{`Less ${label.toLowerCase()}`}</SecondaryText>
      <FieldRow form={form} fieldNames={fitsOneRow ? [...sizeNames, countName] : sizeNames}>
        {renderDimension('width', 'Width')}
        {renderDimension('height', 'Height')}
        {fitsOneRow && countAndRemoval}
      </FieldRow>
      {!fitsOneRow && (
        <FieldRow form={form} fieldNames={[...listDimensionFields(`${path}.sillHeight`), countName]}>
          {kind === 'window' && renderDimension('sillHeight', 'Sill', 'sill height')}
          {countAndRemoval}
        </FieldRow>
      )}
    </Column>
  );
}

/** trailing shares the row of the two add buttons. */
export function RoomOpenings({ form, scale, trailing }) {
  const { locale } = useSession().company;
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'openings' });
  const addOpening = (kind) =>
    append(buildOpeningInput(buildDefaultOpening(kind, scale), locale), { shouldFocus: false });

  return (
    <>
      <Row>
        {fields.length < MAX_OPENING_COUNT ? (
          Object.entries(OPENING_KINDS).map(([kind, { label }]) => (
            <Chip
              key={kind}
              icon="plus"
              label={label}
              aria-label={`Add ${kind}`}
              onPress={() => addOpening(kind)}
            />
          ))
        ) : (
          <SecondaryText fill>A room can have {MAX_OPENING_COUNT} sizes of door and window.</SecondaryText>
        )}
        {trailing}
      </Row>
      {fields.map(({ id, kind }, index) => (
        <OpeningFields
          key={id}
          form={form}
          scale={scale}
          index={index}
          kind={kind}
          onRemove={() => remove(index)}
        />
      ))}
    </>
  );
}
