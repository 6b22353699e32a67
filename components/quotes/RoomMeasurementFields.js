import { useFieldArray, useFormState } from 'react-hook-form';
import { MAX_SURFACE_COUNT } from '../../domain/common/limits.js';
import { buildSurfaceInput, SIDE_FIELD_NAMES } from '../../domain/quotes/quantityInput.js';
import {
  Button,
  Column,
  FieldError,
  FieldRow,
  IconButton,
  Row,
  SecondaryText,
  Stepper,
  Text,
} from '../ui/index.js';
import { DimensionField } from './rooms/DimensionField.js';

const SURFACE_KINDS = {
  floor: { label: 'Floor', sideLabels: { length: 'Length', width: 'Width' } },
  wall: { label: 'Wall', sideLabels: { length: 'Length', width: 'Height' } },
  opening: { label: 'Door or window', sideLabels: { length: 'Width', width: 'Height' } },
};

function SurfaceFields({ form, index, surface, scale, onRemove }) {
  const { label, sideLabels } = SURFACE_KINDS[surface.kind];
  const title = `${label} ${index + 1}`;
  const path = `surfaces.${index}`;
  const changeCount = (count) => form.setValue(`${path}.count`, String(count), { shouldDirty: true });

  return (
    <Column>
      <Row gap="none">
        <Text variant="detailStrong" fill>
          {surface.kind === 'opening' ? 'Less door or window' : label}
        </Text>
        <Stepper label={`${title} count`} count={Number(surface.count)} onChange={changeCount} />
        <IconButton icon="trash-2" label={`Remove ${title}`} variant="plain" onPress={onRemove} />
      </Row>
      <FieldRow form={form} fieldNames={SIDE_FIELD_NAMES.map((name) => `${path}.${name}`)}>
        {Object.entries(sideLabels).map(([sideName, sideLabel]) => (
          <DimensionField
            key={sideName}
            form={form}
            valueName={`${path}.${sideName}`}
            inchesName={`${path}.${sideName}Inches`}
            scale={scale}
            label={sideLabel}
            accessibleName={`${title} ${sideLabel.toLowerCase()}`}
          />
        ))}
      </FieldRow>
    </Column>
  );
}

/** The floors, walls and openings of the line form. input is the form's current values. */
export function RoomMeasurementFields({ form, input }) {
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'surfaces' });
  const surfacesError = useFormState({ control: form.control }).errors.surfaces;

  return (
    <Column gap="xs">
      {fields.map((field, index) => (
        <SurfaceFields
          key={field.id}
          form={form}
          index={index}
          surface={{ ...field, ...input.surfaces[index] }}
          scale={input.roomUnit === 'sqft' ? 'feetAndInches' : 'meters'}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < MAX_SURFACE_COUNT ? (
        <Row justify="space-between" wrap>
          {Object.entries(SURFACE_KINDS).map(([kind, { label }]) => (
            <Button
              key={kind}
              label={label}
              aria-label={`Add ${label.toLowerCase()}`}
              icon="plus"
              variant="text"
              onPress={() => append(buildSurfaceInput(kind))}
            />
          ))}
        </Row>
      ) : (
        <SecondaryText>A line can have up to {MAX_SURFACE_COUNT} measurements.</SecondaryText>
      )}
      <FieldError message={(surfacesError?.root ?? surfacesError)?.message} />
    </Column>
  );
}
