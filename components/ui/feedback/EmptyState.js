import { Image } from 'expo-image';
import { useWindowDimensions, View } from 'react-native';
import tilesIllustration from '../../../assets/empty-state-tiles.png';
import { createThemedStyles, radii, spacing } from '../../../theme/index.js';
import { Button } from '../controls/Button.js';
import { Column } from '../layout/Flex.js';
import { Icon } from '../controls/Icon.js';
import { IconTile } from '../lists/IconTile.js';
import { Text } from '../controls/Text.js';

const SHORT_WINDOW_HEIGHT = 700;

function Illustration({ icon, isSmall }) {
  const styles = useStyles();

  return (
    <Column aria-hidden align="center">
      <Image
        source={tilesIllustration}
        contentFit="contain"
        style={isSmall ? styles.smallTiles : styles.tiles}
      />
      <View style={styles.iconCircle}>
        <Icon name={icon} color="onPrimary" />
      </View>
    </Column>
  );
}

/** action holds the props of an optional button. isCompact suits a section or a sheet. */
export function EmptyState({ icon, title, message, action, isCompact }) {
  const styles = useStyles();
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const paddingTop = isShortWindow ? spacing.sm : spacing.xxxl;

  return (
    <Column align="center" gap="sm" style={[styles.container, !isCompact && { paddingTop }]}>
      {isCompact ? <IconTile icon={icon} size={48} /> : <Illustration icon={icon} isSmall={isShortWindow} />}
      <Text role="heading" variant={isCompact ? 'bodyStrong' : 'heading'} align="center">
        {title}
      </Text>
      <Text
        variant={isCompact ? 'detail' : 'body'}
        color="secondaryText"
        align="center"
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <View style={styles.action}>
          <Button variant={isCompact ? 'tinted' : 'solid'} {...action} />
        </View>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { padding: spacing.xl },
  tiles: { width: 216, height: 136 },
  smallTiles: { width: 124, height: 78 },
  iconCircle: {
    width: 46,
    height: 46,
    marginTop: -50,
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.primaryFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  action: { minWidth: 148 },
  message: { maxWidth: 320, marginBottom: spacing.sm },
}));
