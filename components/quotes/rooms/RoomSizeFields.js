import { Row, SegmentedControl, TextField } from '../../ui/index.js';
import { DimensionField } from './DimensionField.js';
import { RoomOpenings } from './RoomOpenings.js';

const SCALE_LABELS = { meters: 'Metres', feet: 'Feet', feetAndInches: 'Ft and in' };

export function RoomSizeFields({ form, scale, onScaleChange }) {
  const hasInches = scale === 'feetAndInches';
  const heightField = <DimensionField form={form} scale={scale} name="height" label="Height" />;
  const countField = <TextField form={form} name="count" label="Rooms like this" type="integer" fill />;

  return (
    <>
      <SegmentedControl label="Unit" labelsByValue={SCALE_LABELS} value={scale} onChange={onScaleChange} />
      <Row align="flex-start">
        <DimensionField form={form} scale={scale} name="length" label="Length" nextName="width" />
        <DimensionField form={form} scale={scale} name="width" label="Width" nextName="height" />
        {!hasInches && heightField}
      </Row>
      {hasInches && (
        <Row align="flex-start">
          {heightField}
          {countField}
        </Row>
      )}
      <RoomOpenings form={form} scale={scale} trailing={!hasInches && countField} />
    </>
  );
}
