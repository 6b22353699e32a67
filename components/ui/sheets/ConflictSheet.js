import { useState } from 'react';
import { createThemedStyles, radii, spacing } from '../../../theme/index.js';
import { Button } from '../controls/Button.js';
import { Icon } from '../controls/Icon.js';
import { SecondaryText, Text } from '../controls/Text.js';
import { Touchable } from '../controls/Touchable.js';
import { Column, Row } from '../layout/Flex.js';
import { Sheet } from './Sheet.js';

const SIDE_LABELS = { own: 'Yours', stored: 'Theirs' };

function ValueOption({ fieldLabel, side, text, isSelected, onPress }) {
  const styles = useStyles();

  return (
    <Touchable
      role="radio"
      aria-label={`${fieldLabel}, ${SIDE_LABELS[side]}: ${text}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Column fill>
        <SecondaryText>{SIDE_LABELS[side]}</SecondaryText>
        <Text variant="bodyMedium">{text}</Text>
      </Column>
      <Icon name={isSelected ? 'check-circle' : 'circle'} color={isSelected ? 'primary' : 'secondaryText'} />
    </Touchable>
  );
}

/**
 * conflicts are { label, own, stored }, with both values as text. Closes with the labels whose stored value the user
 * kept. Neither value is preselected, so a stray tap discards nobody's work.
 */
export function ConflictSheet({ conflicts, onClose }) {
  const [sidesByLabel, setSidesByLabel] = useState({});
  const labels = conflicts.map(({ label }) => label);
  const selectAll = (side) => setSidesByLabel(Object.fromEntries(labels.map((label) => [label, side])));

  const footer = (
    <Button
      label="Save choices"
      fill
      isDisabled={!labels.every((label) => sidesByLabel[label])}
      onPress={() => onClose(labels.filter((label) => sidesByLabel[label] === 'stored'))}
    />
  );

  return (
    <Sheet title="Changed on another device" footer={footer}>
      <Text color="secondaryText">Choose which to keep. Your other changes are saved with it.</Text>
      {conflicts.length > 1 && (
        <Row wrap>
          <Button label="All yours" variant="outline" fill onPress={() => selectAll('own')} />
          <Button label="All theirs" variant="outline" fill onPress={() => selectAll('stored')} />
        </Row>
      )}
      {conflicts.map(({ label, ...textBySide }) => (
        <Column key={label} role="radiogroup" gap="sm">
          <Text variant="bodyStrong">{label}</Text>
          {Object.keys(SIDE_LABELS).map((side) => (
            <ValueOption
              key={side}
              fieldLabel={label}
              side={side}
              text={textBySide[side]}
              isSelected={sidesByLabel[label] === side}
              onPress={() => setSidesByLabel((sides) => ({ ...sides, [label]: side }))}
            />
          ))}
        </Column>
      ))}
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
