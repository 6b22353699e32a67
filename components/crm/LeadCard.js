import { useNavigation } from '@react-navigation/native';
import { joinDetails } from '../../domain/common/formatting.js';
import { LEAD_STATUS_LABELS } from '../../domain/crm/leads.js';
import { OwnerName } from '../account/OwnerName.js';
import { DueBadge } from '../tasks/DueBadge.js';
import { Avatar, Badge, Card, Divider, Icon, ListRow, Row, Text } from '../ui/index.js';

const STATUS_TONES = {
  new: 'primary',
  contacted: 'warning',
  qualified: 'info',
  won: 'success',
  lost: 'neutral',
};

export function LeadStatusBadge({ status, hasMenu }) {
  return <Badge label={LEAD_STATUS_LABELS[status]} tone={STATUS_TONES[status]} hasMenu={hasMenu} />;
}

export function LeadCard({ lead }) {
  const navigation = useNavigation();

  return (
    <Card onPress={() => navigation.navigate('LeadDetail', { leadId: lead.id })}>
      <ListRow
        title={lead.name}
        subtitle={lead.company ?? joinDetails(lead.channel, lead.region)}
        leading={<Avatar name={lead.name} />}
        trailing={<LeadStatusBadge status={lead.status} />}
        padding="none"
      />
      <OwnerName ownerId={lead.ownerId} />
      {lead.nextTask && (
        <>
          <Divider />
          <Row>
            <Icon name="bell" size={16} color="secondaryText" />
            <Text variant="detail" numberOfLines={1} fill>
              {lead.nextTask.title}
            </Text>
            <DueBadge dueAt={lead.nextTask.dueAt} />
          </Row>
        </>
      )}
    </Card>
  );
}
