import { ActivityIndicator, View } from 'react-native';
import { createThemedStyles, radii, readableWidth, spacing, useTheme } from '../../../theme/index.js';
import { Card } from '../layout/Card.js';
import { Column, Row } from '../layout/Flex.js';

const SKELETON_ITEM_KEYS = [0, 1, 2, 3, 4, 5, 6, 7];

export function Spinner({ size = 'large', color = 'primary' }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return <ActivityIndicator aria-label="Loading" size={size} color={colors[color]} style={styles.spinner} />;
}

function TextSkeleton({ fill }) {
  const styles = useStyles();

  return (
    <Column gap="sm" fill={fill}>
      <View style={[styles.block, styles.longLine]} />
      <View style={[styles.block, styles.shortLine]} />
    </Column>
  );
}

function ListItemSkeleton() {
  const styles = useStyles();

  return (
    <Card style={styles.listItem}>
      <Row gap="md">
        <View style={[styles.block, styles.thumbnail]} />
        <TextSkeleton fill />
      </Row>
    </Card>
  );
}

function GridItemSkeleton() {
  const styles = useStyles();

  return (
    <Card style={styles.gridItem}>
      <View style={[styles.block, styles.image]} />
      <TextSkeleton />
    </Card>
  );
}

const SKELETON_ITEMS = { list: ListItemSkeleton, grid: GridItemSkeleton };

/** A spinner, over placeholder cards when skeleton is 'list' or 'grid'. */
export function LoadingState({ skeleton }) {
  const styles = useStyles();
  const SkeletonItem = SKELETON_ITEMS[skeleton];

  return (
    <View style={styles.container}>
      {SkeletonItem && (
        <Row wrap gap="md" style={styles.skeleton}>
          {SKELETON_ITEM_KEYS.map((key) => (
            <SkeletonItem key={key} />
          ))}
        </Row>
      )}
      <Spinner />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flexGrow: 1, minHeight: 160, justifyContent: 'center', overflow: 'hidden' },
  spinner: { padding: spacing.lg },
  skeleton: { ...readableWidth, position: 'absolute', top: spacing.xs, paddingHorizontal: spacing.lg },
  listItem: { width: '100%' },
  gridItem: { flexBasis: 155, flexGrow: 1, padding: spacing.md },
  block: { borderRadius: radii.sm, backgroundColor: colors.neutralTint },
  thumbnail: { width: 56, height: 56 },
  image: { aspectRatio: 1 },
  longLine: { width: '70%', height: 14 },
  shortLine: { width: '45%', height: 12 },
}));
