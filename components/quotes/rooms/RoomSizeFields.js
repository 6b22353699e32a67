import { FieldRow, SegmentedControl, TextField } from '../../ui/index.js';
import { DimensionField, listDimensionFields } from './DimensionField.js';
import { RoomOpenings } from './RoomOpenings.js';

const SCALE_LABELS = { meters: 'Metres', feet: 'Feet', feetAndInches: 'Ft and in' };

export function RoomSizeFields({ form, scale, onScaleChange }) {
  const hasInches = scale === 'feetAndInches';
  const firstRowNames = hasInches ? ['length', 'width'] : ['length', 'width', 'height'];
  const heightField = <DimensionField form={form} scale={scale} name="height" label="Height" />;
  const countField = <TextField form={form} name="count" label="Rooms like this" type="integer" fill />;

  return (
    <>
      <SegmentedControl label="Unit" labelsByValue={SCALE_LABELS} value={scale} onChange={onScaleChange} />
      <FieldRow form={form} fieldNames={listDimensionFields(...firstRowNames)}>
        <DimensionField form={form} scale={scale} name="length" label="Length" nextName="width" />
        <DimensionField form={form} scale={scale} name="width" label="Width" nextName="height" />
        {!hasInches && heightField}
      </FieldRow>
      {hasInches && (
        <FieldRow form={form} fieldNames={[...listDimensionFields('height'), 'count']}>
          {heightField}
          {countField}
        </FieldRow>
      )}
      <RoomOpenings form={form} scale={scale} trailing={!hasInches && countField} />
    </>
  );
}
