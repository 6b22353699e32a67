import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, shadows, spacing } from '../../../theme/index.js';
import { Touchable } from '../controls/Touchable.js';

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
  listCard: { paddingVertical: spacing.xs },
  divider: { height: 1, backgroundColor: colors.border },
}));
