import isEqual from 'fast-deep-equal';
import { useMemo, useState } from 'react';
import { get, set, useFieldArray, useForm, useWatch } from 'react-hook-form';
import { generateId } from '../../../domain/common/ids.js';
import { selectMainLines } from '../../../domain/quotes/pricing.js';
import { listRoomLines, upsertRoom, validateRoomLimits } from '../../../domain/quotes/roomEdits.js';
import { buildRoomInput, buildRoomInputSchema, parseRoomInput } from '../../../domain/quotes/roomInput.js';
import { findRoom } from '../../../domain/quotes/rooms.js';
import { listScaledFields } from '../../../domain/quotes/roomScales.js';
import { useAreaUnit } from '../../../hooks/useAreaUnit.js';
import { useSession } from '../../../hooks/useSession.js';

const isEditableLine = (line) => line.surface !== null && line.alternativeToLineId === null;

function buildEmptyRoom(unit, name = '') {
  return {
    id: generateId(),
    name,
    unit,
    length: null,
    width: null,
    height: null,
    openings: [],
    count: 1,
  };
}

function buildFieldErrors(input, errors) {
  const fieldErrors = {};
  for (const { path, message } of errors) {
    const isDimension = typeof get(input, `${path}.inches`) === 'string';
    set(fieldErrors, isDimension ? `${path}.value` : path, { type: 'validate', message });
  }
  return fieldErrors;
}

/** Returns changeScale(scale), which converts every size. Switching back restores a size's text unless it was edited. */
function useChangeScale(form, locale) {
  const [conversionsByPath] = useState(() => new Map());

  return function changeScale(toScale) {
    const input = form.getValues();
    for (const { path, convertValue } of listScaledFields(input)) {
      // The form mutates its values in place.
      const value = JSON.parse(JSON.stringify(get(input, path)));
      const lastConversion = conversionsByPath.get(path);
      const source = isEqual(lastConversion?.result, value)
        ? lastConversion.source
        : { scale: input.scale, value };
      const options = { fromScale: source.scale, toScale, locale };
      const result = source.scale === toScale ? source.value : convertValue(source.value, options);
      conversionsByPath.set(path, { source, result });
      form.setValue(path, result);
    }
    form.setValue('scale', toScale, { shouldDirty: true });
  };
}

/** The form for the room of draft with roomId, or for a new room without one. proposal is that of RoomSheet. */
export function useRoomForm(draft, roomId, proposal) {
  const { locale } = useSession().company;
  const { areaUnit } = useAreaUnit();
  const [initialRoom] = useState(
    () => findRoom(draft.rooms, roomId) ?? buildEmptyRoom(areaUnit, proposal?.name),
  );
  const [initialLines] = useState(() => proposal?.lines ?? listRoomLines(draft, initialRoom.id));
  const schema = useMemo(() => buildRoomInputSchema(locale), [locale]);
  /** Returns the argument of upsertRoom. */
  function buildResult(validInput) {
    const { room, surfaces } = parseRoomInput(validInput, schema);
    const editedLines = validInput.surfaces.flatMap(({ line }, index) =>
      line ? [{ ...line, roomId: initialRoom.id, surface: surfaces[index] }] : [],
    );
    const otherLines = initialLines.filter((line) => !isEditableLine(line));
    return { room: { ...room, id: initialRoom.id }, lines: [...editedLines, ...otherLines] };
  }

  function listErrors(roomInput) {
    const { errors } = parseRoomInput(roomInput, schema);
    if (errors.length > 0) return errors;
    const result = buildResult(roomInput);
    const message =
      selectMainLines(result.lines).length === 0
        ? 'Choose a tile for the floor or another surface'
        : validateRoomLimits(upsertRoom(draft, result), locale);
    return message ? [{ path: `surfaces.${roomInput.surfaces.length - 1}.line`, message }] : [];
  }

  const form = useForm({
    defaultValues: buildRoomInput(initialRoom, initialLines.filter(isEditableLine), locale),
    resolver: (values) => ({ values, errors: buildFieldErrors(values, listErrors(values)) }),
    mode: 'onTouched',
  });
  const surfaceArray = useFieldArray({ control: form.control, name: 'surfaces' });
  const changeScale = useChangeScale(form, locale);
  // The watched values lag one render behind a change to a field array.
  useWatch({ control: form.control });
  const input = form.getValues();

  return { form, input, parsedInput: parseRoomInput(input, schema), surfaceArray, changeScale, buildResult };
}
