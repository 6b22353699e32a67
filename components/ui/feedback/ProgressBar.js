import { View } from 'react-native';
import { createThemedStyles, radii } from '../../../theme/index.js';

/** fraction is from 0 to 1. Without a label the bar is decorative. */
export function ProgressBar({ fraction, label }) {
  const styles = useStyles();
  const accessibilityProps = label
    ? {
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': Math.round(fraction * 100),
      }
    : { 'aria-hidden': true };

  return (
    <View style={styles.track} {...accessibilityProps}>
      <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.border, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.primaryFill },
}));
