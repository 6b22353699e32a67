import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, shadows, spacing } from '../../../theme/index.js';
import { SecondaryText, Text } from '../controls/Text.js';
import { Touchable } from '../controls/Touchable.js';
import { Row } from './Flex.js';

/** A card with onPress is a button. */
export function Card({ gap = 'md', style, ...containerProps }) {
  const styles = useStyles();
  const Container = containerProps.onPress ? Touchable : View;
  return <Container style={[styles.card, { gap: spacing[gap] }, style]} {...containerProps} />;
}

/** A recessed block inside a card or a sheet. */
export function InsetCard({ children }) {
  return <View style={useStyles().insetCard}>{children}</View>;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** A card's title, with an optional detail beside it, above a divider. trailing is an element. */
export function CardHeader({ title, detail, trailing }) {
  return (
    <Row style={useStyles().header}>
      <Row gap="xs" align="baseline" wrap fill>
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
        {Boolean(detail) && <SecondaryText>{detail}</SecondaryText>}
      </Row>
      {trailing}
    </Row>
  );
}

/** A card whose children are rows with a divider between them. */
export function ListCard({ children }) {
  const styles = useStyles();

  return (
    <Card gap="none" style={styles.listCard}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  insetCard: {
    padding: spacing.md,
    gap: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.background,
  },
  header: { minHeight: MIN_TOUCH_SIZE, borderBottomWidth: 1, borderBottomColor: colors.border },
  listCard: { paddingVertical: spacing.xs },
  divider: { height: 1, backgroundColor: colors.border },
}));
