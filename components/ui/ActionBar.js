import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radii, readableWidth, shadows, spacing } from '../../theme/index.js';
import { Column, Row } from './Flex.js';
import { Notice } from './Notice.js';

/** The fixed bar at the bottom of a detail screen. Its children form one row. */
export function ActionBar({ errorMessage, header, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom + spacing.xs, spacing.lg) }]}>
      <Column gap="sm" style={readableWidth}>
        <Notice message={errorMessage} />
        {header}
        <Row wrap>{children}</Row>
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.card,
    boxShadow: shadows.actionBar,
  },
}));
