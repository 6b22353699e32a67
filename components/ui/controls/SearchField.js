import { createThemedStyles, radii, readableWidth, spacing } from '../../../theme/index.js';
import { Column, Row } from '../layout/Flex.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';
import { TextInput } from './TextInput.js';

export function SearchField({ label, placeholder, value, onChangeText, trailing }) {
  const styles = useStyles();

  return (
    <Row gap="none" style={styles.field}>
      <Icon name="search" color="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon="x" label="Clear search" variant="plain" onPress={() => onChangeText('')} />
      )}
      {trailing}
    </Row>
  );
}

/** A SearchField below the header of a DetailLayout. */
export function SearchBar(fieldProps) {
  return (
    <Column style={useStyles().bar}>
      <SearchField {...fieldProps} />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    paddingLeft: spacing.md,
    paddingRight: spacing.xxs,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  bar: { ...readableWidth, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  input: { minHeight: 48, marginLeft: spacing.sm },
}));
