import { View } from 'react-native';
import { formatCalendarDate } from '../../../domain/common/formatting.js';
import { createThemedStyles, spacing } from '../../../theme/index.js';
import { SecondaryText, Text } from '../controls/Text.js';
import { Column, Row } from '../layout/Flex.js';
import { IconTile } from '../lists/IconTile.js';

const MARKER_SIZE = 28;

/** steps are { label, date, icon, tone }, with calendar dates. A step with no date has not been reached. */
export function Timeline({ steps }) {
  const styles = useStyles();

  return (
    <Row gap="none" align="flex-start">
      {steps.map(({ label, date, icon = 'check', tone = 'success' }, index) => (
        <Column key={label} accessible align="center" fill>
          <Row gap="xs" style={styles.track}>
            <View style={[styles.connector, index === 0 && styles.hidden]} />
            <IconTile
              icon={date ? icon : 'more-horizontal'}
              tone={date ? tone : 'neutral'}
              size={MARKER_SIZE}
            />
            <View style={[styles.connector, index === steps.length - 1 && styles.hidden]} />
          </Row>
          <Text variant="captionStrong" color={date ? 'text' : 'secondaryText'}>
            {label}
          </Text>
          <SecondaryText variant="caption">
            {date ? formatCalendarDate(date, 'd MMM') : 'Not yet'}
          </SecondaryText>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { alignSelf: 'stretch', marginBottom: spacing.xs },
  connector: { flex: 1, height: 2, backgroundColor: colors.border },
  hidden: { opacity: 0 },
}));
