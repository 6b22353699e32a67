import { useNavigation } from '@react-navigation/native';
import { LAYOUT_LABELS } from '../../domain/rooms/layouts.js';
import { spacing } from '../../theme/index.js';
import { Chip, ChipRow, Column, Row, SecondaryText, Text, Touchable, useOpenSheet } from '../ui/index.js';
import { AreaRate } from './AreaRate.js';
import { JointSheet, JointSwatch } from './JointSheet.js';
import { LayoutSheet } from './LayoutSheet.js';
import { TileStrip } from './TileStrip.js';

function TileSummary({ product }) {
  const navigation = useNavigation();

  return (
    <Touchable
      accessibilityHint="Opens the product"
      hitSlop={spacing.md}
      onPress={() => navigation.navigate('ProductDetail', { productId: product.id })}
    >
      <Row gap="xs" align="baseline">
        <Text variant="bodyStrong" numberOfLines={1} fill>
          {product.name}
        </Text>
        <SecondaryText>{`${product.sizeMm.w} × ${product.sizeMm.h} `}</SecondaryText>
        <AreaRate product={product} variant="detailStrong" />
      </Row>
    </Touchable>
  );
}

function LayingChips({ product, tiling, onChange, onRemove }) {
  const openSheet = useOpenSheet();
  const { layout, isTurned, jointWidthMm, jointColour } = tiling;

  async function changeLayout() {
    const chosenLayout = await openSheet(LayoutSheet, { sizeMm: product.sizeMm, selectedLayout: layout });
    if (chosenLayout) onChange({ layout: chosenLayout });
  }

  return (
    <ChipRow>
      <Chip
        icon="grid"
        label={LAYOUT_LABELS[layout]}
        aria-label={`Layout: ${LAYOUT_LABELS[layout]}`}
        hasMenu
        onPress={changeLayout}
      />
      <Chip
        leading={<JointSwatch jointColour={jointColour} size={14} />}
        label={jointWidthMm === 0 ? 'No joint' : `${jointWidthMm} mm joint`}
        hasMenu
        onPress={() => openSheet(JointSheet, { initialJoint: tiling, onChange })}
      />
      <Chip
        icon="rotate-cw"
        label="Turn"
        aria-selected={isTurned}
        isSelected={isTurned}
        onPress={() => onChange({ isTurned: !isTurned })}
      />
      {onRemove && <Chip icon="x" label="No tile" onPress={onRemove} />}
    </ChipRow>
  );
}

/** Edits the selected surface of room, a result of useRoomDesign. */
export function SurfaceControls({ room: { surface, selectTile, changeTiling, removeTile } }) {
  const { name, product, tiling } = surface;

  return (
    <>
      <Column gap="xs">
        {product ? <TileSummary product={product} /> : <Text variant="bodyStrong">Choose a tile</Text>}
        <TileStrip surfaceName={name} selectedProduct={product} onSelect={selectTile} />
      </Column>
      {product && (
        <LayingChips product={product} tiling={tiling} onChange={changeTiling} onRemove={removeTile} />
      )}
    </>
  );
}
