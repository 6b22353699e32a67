import { useState } from 'react';
import { AREA_UNIT_LABELS, convertAreaFromM2 } from '../../domain/quotes/area.js';
import { formatDecimalInput } from '../../domain/common/decimalInput.js';
import { formatArea } from '../../domain/common/formatting.js';
import { useSession } from '../../hooks/useSession.js';
import { Chip, Row, SegmentedControl, Text, TextField } from '../ui/index.js';
import { RoomMeasurementFields } from './RoomMeasurementFields.js';

const METHOD_LABELS = { ...AREA_UNIT_LABELS, room: 'Measure room' };
const LENGTH_UNIT_LABELS = { m2: 'Metres', sqft: 'Feet and inches' };

function getLineArea({ measurement, areaM2 }, areaUnit) {
  return areaUnit === measurement.unit ? measurement.area : convertAreaFromM2(areaM2, areaUnit);
}

/** The line form's room name and area, typed or measured. measuredLine is null while they are invalid. */
export function AreaFields({ form, input, measuredLine, autoFocus }) {
  const { locale } = useSession().company;
  const { unit, isMeasured } = input;
  const [lastRoomUnit, setLastRoomUnit] = useState(null);
  const setField = (name, value) => form.setValue(name, value, { shouldDirty: true });
  const roomFieldProps = { form, name: 'roomName', label: 'Room', placeholder: 'Optional' };

  /** A measured area is converted to areaUnit. A typed one keeps its number, to correct a wrong unit. */
  function showTypedArea(areaUnit) {
    if (isMeasured) setLastRoomUnit(unit);
    if (isMeasured && measuredLine) {
      setField('area', formatDecimalInput(getLineArea(measuredLine, areaUnit), locale));
    }
    setField('unit', areaUnit);
    if (form.getValues('area') !== '') form.trigger('area');
  }

  function changeMethod(method) {
    setField('isMeasured', method === 'room');
    if (method !== 'room') showTypedArea(method);
    else if (!isMeasured) setField('unit', lastRoomUnit ?? unit);
  }

  return (
    <>
      <SegmentedControl
        label="How to enter the area"
        labelsByValue={METHOD_LABELS}
        value={isMeasured ? 'room' : unit}
        onChange={changeMethod}
      />
      {isMeasured ? (
        <>
          <TextField {...roomFieldProps} />
          <Row wrap>
            {Object.entries(LENGTH_UNIT_LABELS).map(([value, label]) => (
              <Chip
                key={value}
                role="radio"
                aria-checked={value === unit}
                label={label}
                isSelected={value === unit}
                onPress={() => setField('unit', value)}
              />
            ))}
            <Text variant="bodyStrong" align="right" style={{ flexGrow: 1 }}>
              {measuredLine && formatArea(measuredLine.areaM2, unit, locale)}
            </Text>
          </Row>
          <RoomMeasurementFields form={form} input={input} />
        </>
      ) : (
        <Row align="flex-start">
          <TextField
            form={form}
            name="area"
            label="Area"
            type="decimal"
            unit={AREA_UNIT_LABELS[unit]}
            autoFocus={autoFocus}
            fill
          />
          <TextField {...roomFieldProps} fill />
        </Row>
      )}
    </>
  );
}
