import { Chip, Row } from '../../ui/index.js';
import { SurfaceRow } from './SurfaceRow.js';

const SURFACE_TITLES = { floor: 'Floor', wall: 'Wall band', skirting: 'Skirting', other: 'Other area' };

/** actions is the result of useSurfaceActions. */
export function RoomSurfaces({ roomForm: { form, input, surfaceArray }, previews, actions }) {
  const { surfaces, scale } = input;
  const hasSkirting = surfaces.some(({ kind }) => kind === 'skirting');
  const addableKinds = hasSkirting ? ['wall', 'other'] : ['wall', 'skirting', 'other'];

  return (
    <>
      {surfaceArray.fields.map(({ id, kind }, index) => {
        const number = surfaces.slice(0, index + 1).filter((surface) => surface.kind === kind).length;
        return (
          <SurfaceRow
            key={id}
            form={form}
            path={`surfaces.${index}`}
            kind={kind}
            scale={scale}
            title={`${SURFACE_TITLES[kind]} ${number}`}
            isFirstOfKind={number === 1}
            line={surfaces[index].line}
            preview={previews[index]}
            onChooseTile={() => actions.changeTile(index)}
            onRemove={() => actions.removeSurface(index)}
          />
        );
      })}
      <Row gap="xs" wrap>
        {addableKinds.map((kind) => (
          <Chip
            key={kind}
            icon="plus"
            label={SURFACE_TITLES[kind]}
            aria-label={`Add ${SURFACE_TITLES[kind].toLowerCase()}`}
            onPress={() => actions.addSurface(kind)}
          />
        ))}
      </Row>
    </>
  );
}
