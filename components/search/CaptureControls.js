import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/index.js';
import { ShutterControls } from '../media/ShutterControls.js';
import { Column, IconButton, ScrollContent, SecondaryText, Text } from '../ui/index.js';

export function CaptureControls({ onPickPhoto, ...shutterProps }) {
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
      <ShutterControls
        leading={<IconButton icon="image" label="Choose a photo" onPress={onPickPhoto} />}
        {...shutterProps}
      />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.xl } });
