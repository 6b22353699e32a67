import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../theme/index.js';
import { Column, Icon, IconButton, Row, ScrollContent, SecondaryText, Text, Touchable } from '../ui/index.js';

export function CaptureControls({ isReady, isTorchOn, onToggleTorch, onCapture, onPickPhoto }) {
  const styles = useStyles();

  return (
    <ScrollContent isCentered contentStyle={styles.content}>
      <Column gap="xs">
        <Text role="heading" variant="heading" align="center">
          Fill the square with one tile
        </Text>
        <SecondaryText align="center">
          Hold the phone flat above it. Keep glare, shadows and other surfaces out of the square.
        </SecondaryText>
      </Column>
      <Row justify="space-evenly">
        <IconButton icon="image" label="Choose a photo" onPress={onPickPhoto} />
        <Touchable aria-label="Take photo" disabled={!isReady} onPress={onCapture} style={styles.shutterRing}>
          <View style={[styles.shutter, !isReady && styles.disabled]}>
            <Icon name="camera" size={26} color="onPrimary" />
          </View>
        </Touchable>
        <IconButton
          icon={isTorchOn ? 'zap' : 'zap-off'}
          label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
          variant={isTorchOn ? 'solid' : 'neutral'}
          onPress={onToggleTorch}
        />
      </Row>
    </ScrollContent>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { padding: spacing.xxl, gap: spacing.xxl },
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
