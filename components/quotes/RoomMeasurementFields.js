import { useFieldArray, useFormState } from 'react-hook-form';
import { MAX_SURFACE_COUNT } from '../../domain/common/limits.js';
import { buildSurfaceInput } from '../../domain/quotes/quantityInput.js';
import {
  Button,
  Column,
  FieldError,
  IconButton,
  Row,
  SecondaryText,
  Stepper,
  Text,
  TextField,
} from '../ui/index.js';

const SURFACE_KINDS = {
  floor: { label: 'Floor', sideLabels: { length: 'Length', width: 'Width' } },
  wall: { label: 'Wall', sideLabels: { length: 'Length', width: 'Height' } },
  opening: { label: 'Door or window', sideLabels: { length: 'Width', width: 'Height' } },
};

function SideFields({ form, name, label, surfaceTitle, hasInches }) {
  const fieldProps = { form, type: 'decimal', fill: true };
  const accessibleName = `${surfaceTitle} ${label.toLowerCase()}`;

  return (
    <Row gap="xs" align="flex-start" fill>
      <TextField
        {...fieldProps}
        name={name}
        label={label}
        aria-label={accessibleName}
        unit={hasInches ? 'ft' : 'm'}
      />
      {hasInches && (
        <TextField
          {...fieldProps}
          name={`${name}Inches`}
          label="Inches"
          aria-label={`${accessibleName} inches`}
          placeholder="0"
        />
      )}
    </Row>
  );
}

function SurfaceFields({ form, index, surface, hasInches, onRemove }) {
  const { label, sideLabels } = SURFACE_KINDS[surface.kind];
  const title = `${label} ${index + 1}`;
  const changeCount = (count) =>
    form.setValue(`surfaces.${index}.count`, String(count), { shouldDirty: true });

  return (
    <Column>
      <Row gap="none">
        <Text variant="detailStrong" fill>
          {surface.kind === 'opening' ? 'Less door or window' : label}
        </Text>
        <Stepper label={`${title} count`} count={Number(surface.count)} onChange={changeCount} />
        <IconButton icon="trash-2" label={`Remove ${title}`} variant="plain" onPress={onRemove} />
      </Row>
      <Row align="flex-start">
        {Object.entries(sideLabels).map(([sideName, sideLabel]) => (
          <SideFields
            key={sideName}
            form={form}
            name={`surfaces.${index}.${sideName}`}
            label={sideLabel}
            surfaceTitle={title}
            hasInches={hasInches}
          />
        ))}
      </Row>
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
          hasInches={input.roomUnit === 'sqft'}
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
