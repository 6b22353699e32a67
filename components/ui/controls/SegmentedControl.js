import { View } from 'react-native';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../../theme/index.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** labelsByValue gives the segments in order. */
export function SegmentedControl({ label, labelsByValue, value, onChange }) {
  const styles = useStyles();

  return (
    <View role="tablist" aria-label={label} style={styles.control}>
      {Object.entries(labelsByValue).map(([segmentValue, segmentLabel]) => {
        const isSelected = segmentValue === value;
        return (
          <Touchable
            key={segmentValue}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(segmentValue)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="detailStrong"
                color={isSelected ? 'onPrimary' : 'secondaryText'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {segmentLabel}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  control: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  touchTarget: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, paddingVertical: spacing.xs },
  segment: {
    flexGrow: 1,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: { backgroundColor: colors.primaryFill },
}));
