import { sumDecimals } from '../../../domain/common/decimal.js';
import { formatCurrency, joinDetails } from '../../../domain/common/formatting.js';
import { convertAreaToM2 } from '../../../domain/quotes/area.js';
import { updateDerivedFields } from '../../../domain/quotes/negotiation.js';
import { calculateLineTotals } from '../../../domain/quotes/pricing.js';
import { findSurfaceArea } from '../../../domain/quotes/roomErrors.js';
import { useAreaUnit } from '../../../hooks/useAreaUnit.js';
import { useServices } from '../../../hooks/useServices.js';
import { useSession } from '../../../hooks/useSession.js';
import { Divider, FormSheet, Notice } from '../../ui/index.js';
import { RoomNameField } from './RoomNameField.js';
import { RoomSizeFields } from './RoomSizeFields.js';
import { RoomSurfaces } from './RoomSurfaces.js';
import { useRoomForm } from './useRoomForm.js';
import { useSurfaceActions } from './useSurfaceActions.js';

function buildPreview(room, surface, line) {
  const area = room && findSurfaceArea(room, surface);
  if (!area) return null;
  const totals =
    line && calculateLineTotals(updateDerivedFields({ ...line, areaM2: convertAreaToM2(area, room.unit) }));
  return { room, surface, area, ...totals };
}

/** Returns null until every surface that has a tile also has an area. */
function calculateRoomTotal(surfaceInputs, previews) {
  const tiledPreviews = previews.filter((preview, index) => surfaceInputs[index].line);
  if (tiledPreviews.length === 0 || tiledPreviews.includes(null)) return null;
  return sumDecimals(tiledPreviews.map(({ lineTotal }) => lineTotal)).toFixed(2);
}

/**
 * Edits the room of draft with roomId, or adds one. Closes with { room, lines }, the argument of upsertRoom.
 * An optional proposal, { name, lines, raisedWastePct }, holds the tiles of a room preview.
 */
export function RoomSheet({ draft, roomId, priceList, proposal, onClose }) {
  const { locale } = useSession().company;
  const { haptics } = useServices().device;
  const { rememberAreaUnit } = useAreaUnit();
  const roomForm = useRoomForm(draft, roomId, proposal);
  const actions = useSurfaceActions(roomForm, { draft, priceList });
  const { form, input, parsedInput } = roomForm;
  const previews = input.surfaces.map(({ line }, index) =>
    buildPreview(parsedInput.room, parsedInput.surfaces[index], line),
  );
  const roomTotal = calculateRoomTotal(input.surfaces, previews);

  function submitRoom(validInput) {
    const result = roomForm.buildResult(validInput);
    rememberAreaUnit(result.room.unit);
    haptics.playSuccess();
    onClose(result);
  }

  return (
    <FormSheet
      title={roomId ? 'Edit room' : 'Add a room'}
      subtitle="Measure once; every surface follows"
      form={form}
      submitLabel={joinDetails(
        roomId ? 'Update room' : 'Add room',
        roomTotal && formatCurrency(roomTotal, draft.currency, locale),
      )}
      hasUnsavedInput={Boolean(proposal && roomId)}
      onSubmit={submitRoom}
    >
      <RoomNameField
        form={form}
        otherRooms={draft.rooms.filter(({ id }) => id !== roomId)}
        onChoose={actions.suggestFloorTile}
      />
      <RoomSizeFields form={form} scale={input.scale} onScaleChange={roomForm.changeScale} />
      <Divider />
      <RoomSurfaces roomForm={roomForm} previews={previews} actions={actions} />
      {proposal?.raisedWastePct && (
        <Notice
          tone="info"
          message={`Diagonal and herringbone need more cuts, so their waste is set to ${proposal.raisedWastePct}%. You can change it on the line.`}
        />
      )}
    </FormSheet>
  );
}
