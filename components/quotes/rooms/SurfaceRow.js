import { get, useFormState } from 'react-hook-form';
import {
  formatCount,
  formatNumber,
  formatProductName,
  joinDetails,
} from '../../../domain/common/formatting.js';
import { AREA_UNIT_LABELS } from '../../../domain/quotes/area.js';
import { formatRoomSurface, SURFACE_KIND_LABELS } from '../../../domain/quotes/roomFormats.js';
import { AREA_UNITS_BY_SCALE } from '../../../domain/quotes/roomInput.js';
import { useProductsById } from '../../../hooks/useCatalogue.js';
import { useSession } from '../../../hooks/useSession.js';
import { Thumbnail } from '../../media/MediaImage.js';
import {
  Chevron,
  Column,
  FieldError,
  FieldRow,
  IconButton,
  IconTile,
  ListRow,
  Row,
  Text,
  TextField,
} from '../../ui/index.js';
import { DimensionField, listDimensionFields } from './DimensionField.js';

const THUMBNAIL_SIZE = 44;

function BandFields({ form, path, title, scale, isFirstOfKind }) {
  const propsByEdge = {
    bottom: { label: 'From', placeholder: isFirstOfKind ? 'Floor' : 'Last band' },
    top: { label: 'Up to', placeholder: 'Ceiling' },
  };
  // Four fields in a row leave no width for the placeholders.
  const edgeRows = scale === 'feetAndInches' ? [['bottom'], ['top']] : [['bottom', 'top']];

  return edgeRows.map((edges) => (
    <FieldRow
      key={edges[0]}
      form={form}
      fieldNames={edges.flatMap((edge) => listDimensionFields(`${path}.${edge}`))}
    >
      {edges.map((edge) => (
        <DimensionField
          key={edge}
          form={form}
          scale={scale}
          name={`${path}.${edge}`}
          accessibleName={`${title} ${edge}`}
          {...propsByEdge[edge]}
        />
      ))}
    </FieldRow>
  ));
}

function SurfaceFields(props) {
  const { form, path, title, kind, scale } = props;
  if (kind === 'wall') return <BandFields {...props} />;
  const fieldProps = { form, type: 'decimal' };
  if (kind === 'skirting') {
    const unit = scale === 'meters' ? 'cm' : 'in';
    return <TextField {...fieldProps} name={`${path}.height`} label="Skirting height" unit={unit} />;
  }
  const unit = AREA_UNIT_LABELS[AREA_UNITS_BY_SCALE[scale]];
  return (
    <TextField
      {...fieldProps}
      name={`${path}.area`}
      label="Area in each room"
      aria-label={`${title} area`}
      unit={unit}
    />
  );
}

/** preview is { room, surface, area, boxes }, or null until the dimensions give the surface an area. */
export function SurfaceRow({ line, preview, onChooseTile, onRemove, ...fieldProps }) {
  const { form, path, kind, title } = fieldProps;
  const { locale } = useSession().company;
  const { errors } = useFormState({ control: form.control });
  const product = useProductsById().get(line?.productId);
  const heading = preview
    ? joinDetails(
        formatRoomSurface(preview.room, preview.surface, locale),
        `${formatNumber(preview.area, locale)} ${AREA_UNIT_LABELS[preview.room.unit]}`,
      )
    : SURFACE_KIND_LABELS[kind];
  const boxCountLabel = line && preview && (
    <Text variant="detailStrong">{formatCount(preview.boxes, 'box', 'boxes')}</Text>
  );

  return (
    <Column gap="sm">
      <Row gap="none">
        <Column fill>
          <ListRow
            title={heading}
            subtitle={line ? formatProductName(product) : 'Choose a tile'}
            subtitleColor="primary"
            leading={
              line ? (
                <Thumbnail url={product?.thumbnailUrl} size={THUMBNAIL_SIZE} />
              ) : (
                <IconTile icon="plus" size={THUMBNAIL_SIZE} />
              )
            }
            trailing={line ? boxCountLabel : <Chevron />}
            accessibilityHint="Chooses the tile"
            padding="xs"
            onPress={onChooseTile}
          />
        </Column>
        {line && <IconButton icon="x" label={`Remove ${title}`} variant="plain" onPress={onRemove} />}
      </Row>
      {kind !== 'floor' && <SurfaceFields {...fieldProps} />}
      <FieldError message={get(errors, `${path}.line`)?.message} />
    </Column>
  );
}
