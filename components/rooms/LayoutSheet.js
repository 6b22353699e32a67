import Svg, { Path, Rect } from 'react-native-svg';
import { LAYOUT_LABELS, listLayouts } from '../../domain/rooms/layouts.js';
import { useTheme } from '../../theme/index.js';
import { OptionSheet } from '../ui/index.js';

const DIAGRAM_SIZE = 44;
// The joints of each layout in a 24 × 24 square.
const JOINT_PATHS = {
  straight: 'M0 6H24M0 12H24M0 18H24M12 0V24',
  halfOffset: 'M0 6H24M0 12H24M0 18H24M12 0V6M6 6V12M18 6V12M12 12V18M6 18V24M18 18V24',
  thirdOffset: 'M0 6H24M0 12H24M0 18H24M12 0V6M4 6V12M16 6V12M8 12V18M20 12V18M12 18V24',
  diagonal: 'M0 0L24 24M12 0L24 12L12 24L0 12ZM24 0L0 24',
  herringbone:
    'M0 6L6 0L18 12L24 6M0 14L6 8L18 20L24 14M0 22L6 16L14 24M10 4L6 8M10 12L6 16M10 20L6 24M14 0L18 4L22 0M18 4L14 8M18 12L14 16M18 20L14 24',
};

function LayoutDiagram({ layout, isDisabled }) {
  const { colors } = useTheme();
  const stroke = isDisabled ? colors.fieldBorder : colors.primary;

  return (
    <Svg width={DIAGRAM_SIZE} height={DIAGRAM_SIZE} viewBox="0 0 24 24">
      <Rect
        width={24}
        height={24}
        fill={isDisabled ? colors.neutralTint : colors.primaryTint}
        stroke={stroke}
      />
      <Path d={JOINT_PATHS[layout]} fill="none" stroke={stroke} strokeWidth={0.6} />
    </Svg>
  );
}

/** Closes with the layout chosen for a tile of sizeMm. */
export function LayoutSheet({ sizeMm, selectedLayout, onClose }) {
  const options = Object.entries(LAYOUT_LABELS).map(([layout, label]) => {
    const isDisabled = !listLayouts(sizeMm).includes(layout);
    return {
      value: layout,
      label,
      description: isDisabled && 'Needs a longer, narrower tile',
      leading: <LayoutDiagram layout={layout} isDisabled={isDisabled} />,
      isDisabled,
    };
  });

  return <OptionSheet title="Layout" options={options} selectedValue={selectedLayout} onClose={onClose} />;
}
