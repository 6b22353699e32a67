import { useState } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, readableWidth, shadows, spacing } from '../../../theme/index.js';
import { Column, Row } from './Flex.js';
import { useFooterHeight, useFooterPadding } from './KeyboardAvoidingScreen.js';
import { Notice } from '../feedback/Notice.js';
import { useToastPosition } from '../feedback/Toast.js';

/** The fixed bar at the bottom of a detail screen. Its children form one row. */
export function ActionBar({ errorMessage, header, children }) {
  const styles = useStyles();
  const paddingBottom = useFooterPadding();
  const [barHeight, setBarHeight] = useState(0);
  const { setFooterHeight } = useFooterHeight();
  useToastPosition('bottom', barHeight);

  function handleLayout({ nativeEvent: { layout } }) {
    setBarHeight(layout.height);
    setFooterHeight(layout.height - paddingBottom);
  }

  return (
    <View style={[styles.bar, { paddingBottom }]} onLayout={handleLayout}>
      <Column gap="sm" style={styles.content}>
        <Notice message={errorMessage} />
        {header}
        <Row wrap>{children}</Row>
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    paddingTop: spacing.md,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.card,
    boxShadow: shadows.actionBar,
  },
  content: { ...readableWidth, paddingHorizontal: spacing.lg },
}));
