import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme/index.js';
import { Card } from '../layout/Card.js';
import { Column } from '../layout/Flex.js';
import { Icon } from '../controls/Icon.js';
import { IconTile } from './IconTile.js';
import { SecondaryText, Text } from '../controls/Text.js';
import { Touchable } from '../controls/Touchable.js';

/** A row with onPress is a button. leading and trailing are elements. */
export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleColor = 'secondaryText',
  leading,
  trailing,
  padding = 'md',
  style,
  ...containerProps
}) {
  const Container = containerProps.onPress ? Touchable : View;

  return (
    <Container style={[styles.row, { paddingVertical: spacing[padding] }, style]} {...containerProps}>
      {leading}
      <Column fill>
        <Text variant="bodyStrong" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <SecondaryText color={subtitleColor} numberOfLines={2}>
            {subtitle}
          </SecondaryText>
        )}
      </Column>
      {trailing}
    </Container>
  );
}

/** A ListRow on a card of its own. */
export function RowCard({ onPress, ...rowProps }) {
  return (
    <Card onPress={onPress} style={styles.rowCard}>
      <ListRow padding="none" {...rowProps} />
    </Card>
  );
}

export function Chevron() {
  return <Icon name="chevron-right" color="secondaryText" />;
}

export function MenuRow({ icon, tone, ...rowProps }) {
  return <ListRow leading={<IconTile icon={icon} tone={tone} />} trailing={<Chevron />} {...rowProps} />;
}

const styles = StyleSheet.create({
  rowCard: { padding: spacing.md },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
