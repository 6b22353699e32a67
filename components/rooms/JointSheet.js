import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { View } from 'react-native';
import { JOINT_COLOURS, JOINT_WIDTHS_MM } from '../../domain/rooms/joints.js';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../theme/index.js';
import { Row, ScreenStatusBar, SegmentedControl, Sheet, Text, Touchable } from '../ui/index.js';

const WIDTH_LABELS = Object.fromEntries(
  JOINT_WIDTHS_MM.map((widthMm) => [widthMm, widthMm === 0 ? 'None' : String(widthMm)]),
);

export function JointSwatch({ jointColour, size }) {
  const shape = { width: size, height: size, backgroundColor: JOINT_COLOURS[jointColour].hex };
  return <View style={[useStyles().swatch, shape]} />;
}

/** A short sheet that leaves the picture visible. Each change applies at once through onChange(changes). */
export function JointSheet({ initialJoint, onChange }) {
  const styles = useStyles();
  const [joint, setJoint] = useState(initialJoint);
  const navigation = useNavigation();
  // The backdrop would darken the joint colour in the picture.
  useLayoutEffect(() => navigation.setOptions({ cardOverlayEnabled: false }), [navigation]);

  function changeJoint(changes) {
    setJoint({ ...joint, ...changes });
    onChange(changes);
  }

  return (
    <Sheet title="Joint" subtitle="Width in mm, and colour">
      <ScreenStatusBar />
      <SegmentedControl
        label="Joint width in mm"
        labelsByValue={WIDTH_LABELS}
        value={String(joint.jointWidthMm)}
        onChange={(value) => changeJoint({ jointWidthMm: Number(value) })}
      />
      <Row role="radiogroup" gap="none" justify="space-between" wrap>
        {Object.entries(JOINT_COLOURS).map(([jointColour, { label }]) => (
          <Touchable
            key={jointColour}
            role="radio"
            aria-checked={jointColour === joint.jointColour}
            onPress={() => changeJoint({ jointColour })}
            style={styles.option}
          >
            <View style={[styles.ring, jointColour === joint.jointColour && styles.selected]}>
              <JointSwatch jointColour={jointColour} size={36} />
            </View>
            <Text variant="caption">{label}</Text>
          </Touchable>
        ))}
      </Row>
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  swatch: { borderRadius: radii.pill, borderWidth: 1, borderColor: colors.fieldBorder },
  option: { minWidth: MIN_TOUCH_SIZE, alignItems: 'center' },
  ring: { padding: spacing.xxs, borderRadius: radii.pill, borderWidth: 2, borderColor: 'transparent' },
  selected: { borderColor: colors.primary },
}));
