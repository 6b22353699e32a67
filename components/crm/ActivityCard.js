import { formatRelativeDay, formatTime } from '../../domain/common/formatting.js';
import { ACTIVITY_TYPE_LABELS } from '../../domain/crm/leads.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { ActivityAttachments } from '../attachments/ActivityAttachments.js';
import { Card, Icon, IconButton, IconTile, ListRow, Row, Text } from '../ui/index.js';

const TYPE_ICONS = { call: 'phone', meeting: 'users', site_visit: 'map-pin' };

/** Without onEdit the card is read-only. */
export function ActivityCard({ activity, onEdit }) {
  const { type, at, notes, outcome } = activity;
  const typeLabel = ACTIVITY_TYPE_LABELS[type];
  const currentTime = useCurrentTime();

  return (
    <Card gap="sm">
      <ListRow
        title={typeLabel}
        subtitle={`${formatRelativeDay(at, currentTime)}, ${formatTime(at)}`}
        leading={<IconTile icon={TYPE_ICONS[type]} />}
        trailing={
          onEdit && (
            <IconButton
              icon="edit-2"
              label={`Edit ${typeLabel.toLowerCase()}`}
              variant="plain"
              onPress={() => onEdit(activity)}
            />
          )
        }
        padding="none"
      />
      {notes !== '' && (
        <Text variant="detail" selectable>
          {notes}
        </Text>
      )}
      {outcome !== null && (
        <Row gap="xs">
          <Icon name="corner-down-right" size={14} color="secondaryText" />
          <Text variant="detailStrong" fill>
            {outcome}
          </Text>
        </Row>
      )}
      <ActivityAttachments activity={activity} />
    </Card>
  );
}
