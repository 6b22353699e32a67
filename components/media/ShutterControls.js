import { View } from 'react-native';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../theme/index.js';
import { Icon, IconButton, Row, Touchable } from '../ui/index.js';

/** The shutter and torch buttons of camera, a result of useCamera. leading is an optional icon button. */
export function ShutterControls({
  camera: { isReady, isTorchOn, toggleTorch },
  isCapturing,
  leading,
  onCapture,
}) {
  const styles = useStyles();
  const isDisabled = !isReady || isCapturing;

  return (
    <Row justify="space-evenly">
      <View style={styles.leading}>{leading}</View>
      <Touchable aria-label="Take photo" disabled={isDisabled} onPress={onCapture} style={styles.shutterRing}>
        <View style={[styles.shutter, isDisabled && styles.disabled]}>
          <Icon name="camera" size={26} color="onPrimary" />
        </View>
      </Touchable>
      <IconButton
        icon={isTorchOn ? 'zap' : 'zap-off'}
        label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
        variant={isTorchOn ? 'solid' : 'neutral'}
        onPress={toggleTorch}
      />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  leading: { width: MIN_TOUCH_SIZE },
  shutterRing: {
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.primaryFill,
  },
  shutter: {
    width: 72,
    height: 72,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.45 },
}));
