import { formatArea } from '../../domain/common/formatting.js';
import { AREA_UNIT_LABELS } from '../../domain/quotes/area.js';
import {
  switchToArea,
  switchToBoxes,
  switchToRoom,
  switchToRoomUnit,
} from '../../domain/quotes/quantityInput.js';
import { useSession } from '../../hooks/useSession.js';
import { Chip, Row, SegmentedControl, Text, TextField } from '../ui/index.js';
import { RoomMeasurementFields } from './RoomMeasurementFields.js';

const SEGMENT_LABELS = { ...AREA_UNIT_LABELS, boxes: 'Boxes', room: 'Measure room' };
const LENGTH_UNIT_LABELS = { m2: 'Metres', sqft: 'Feet and inches' };

function MeasuredAreaFields({ lineForm: { form, input, measuredLine, updateInput } }) {
  const { locale } = useSession().company;
  const { roomUnit } = input;

  function changeUnit(unit) {
    if (unit !== roomUnit) updateInput(switchToRoomUnit(input, { measuredLine, unit, locale }));
  }

  return (
    <>
      <Row wrap>
        {Object.entries(LENGTH_UNIT_LABELS).map(([unit, label]) => (
          <Chip
            key={unit}
            role="radio"
            aria-checked={unit === roomUnit}
            label={label}
            isSelected={unit === roomUnit}
            onPress={() => changeUnit(unit)}
          />
        ))}
        <Text variant="bodyStrong" align="right" style={{ flexGrow: 1 }}>
          {measuredLine && formatArea(measuredLine.areaM2, roomUnit, locale)}
        </Text>
      </Row>
      <RoomMeasurementFields form={form} input={input} />
    </>
  );
}

/** The line form's quantity: an area, boxes or measurements. With hasRoomField, also its room name. */
export function AreaFields({ lineForm, hasRoomField, autoFocus }) {
  const { locale } = useSession().company;
  const { form, input, measuredLine, updateInput } = lineForm;
  const { method, unit } = input;
  const selectedSegment = method === 'area' ? unit : method;
  const roomField = hasRoomField && (
    <TextField form={form} name="roomName" label="Room" placeholder="Optional" fill={method !== 'room'} />
  );

  function changeSegment(segment) {
    if (segment === selectedSegment) return;
    const switchInput = { boxes: switchToBoxes, room: switchToRoom }[segment] ?? switchToArea;
    updateInput(switchInput(input, { measuredLine, unit: segment, locale }));
    if (form.getValues('area') !== '') form.trigger('area');
  }

  return (
    <>
      <SegmentedControl
        label="How to enter the area"
        labelsByValue={SEGMENT_LABELS}
        value={selectedSegment}
        onChange={changeSegment}
      />
      {method === 'room' ? (
        <>
          {roomField}
          <MeasuredAreaFields lineForm={lineForm} />
        </>
      ) : (
        <Row align="flex-start">
          {method === 'area' && (
            <TextField
              form={form}
              name="area"
              label="Area"
              type="decimal"
              unit={AREA_UNIT_LABELS[unit]}
              autoFocus={autoFocus}
              fill
            />
          )}
          {method === 'boxes' && (
            <TextField form={form} name="boxes" label="Boxes" type="integer" autoFocus={autoFocus} fill />
          )}
          {roomField}
        </Row>
      )}
    </>
  );
}
