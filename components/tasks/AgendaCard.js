import { Platform, StyleSheet } from 'react-native';
import { buildContactUrls } from '../../domain/crm/leads.js';
import { spacing } from '../../theme/index.js';
import { useContactClient } from '../crm/useContactClient.js';
import { Card, Column, IconButton, Row, SecondaryText, Text, Touchable } from '../ui/index.js';

function ContactIcons({ client: { id, name } }) {
  const contact = useContactClient();
  const getButtonProps = (methodName) => ({
    variant: 'tinted',
    isDisabled: contact.isPending,
    onPress: () => contact.run(id, (lead) => buildContactUrls(lead, Platform.OS)[methodName]),
  });

  return (
    <Row>
      <IconButton icon="phone" label={`Call ${name}`} {...getButtonProps('call')} />
      <IconButton icon="message-circle" label={`Message ${name}`} {...getButtonProps('whatsApp')} />
    </Row>
  );
}

/** The card of a task or a next step. checkbox and picture are optional elements; with client, { id, name }, it can call them. */
export function AgendaCard({ checkbox, picture, title, titleColor, subtitle, badge, client, onPress }) {
  return (
    <Card gap="none" style={[styles.card, checkbox && styles.withCheckbox]}>
      {checkbox}
      <Touchable onPress={onPress} style={styles.content}>
        {picture}
        <Column fill>
          <Text variant="bodyStrong" color={titleColor}>
            {title}
          </Text>
          {Boolean(subtitle) && <SecondaryText numberOfLines={2}>{subtitle}</SecondaryText>}
          <Row style={styles.badge}>{badge}</Row>
        </Column>
      </Touchable>
      {client && <ContactIcons client={client} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingVertical: 0, paddingHorizontal: spacing.md },
  withCheckbox: { paddingLeft: 0 },
  content: {
    flex: 1,
    paddingVertical: spacing.md,
    paddingRight: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  badge: { marginTop: spacing.xs },
});
