import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { formatCount, joinDetails } from '../../domain/common/formatting.js';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/index.js';
import { OwnerName } from '../account/OwnerName.js';
import { Card, Column, IconButton, SecondaryText, Text } from '../ui/index.js';
import { DeckCollage } from './DeckCover.js';
import { useOpenDeckMenu } from './useOpenDeckMenu.js';

export function DeckCard({ deck }) {
  const navigation = useNavigation();
  const openDeckMenu = useOpenDeckMenu(deck);

  return (
    <View>
      <Card
        gap="none"
        onPress={() => navigation.navigate('DeckEditor', { deckId: deck.id })}
        style={styles.card}
      >
        <DeckCollage items={deck.items} style={styles.collage} />
        <Column style={styles.details}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {deck.title}
          </Text>
          <SecondaryText numberOfLines={2}>
            {joinDetails(formatCount(deck.items.length, 'product'), deck.clientName)}
          </SecondaryText>
          <OwnerName ownerId={deck.ownerId} />
        </Column>
      </Card>
      <IconButton
        icon="more-vertical"
        label={`Actions for ${deck.title}`}
        variant="plain"
        onPress={openDeckMenu}
        style={styles.menuButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  collage: { height: 120, borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg, overflow: 'hidden' },
  details: {
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: MIN_TOUCH_SIZE + spacing.sm,
  },
  menuButton: { position: 'absolute', right: spacing.xs, bottom: spacing.md },
});
