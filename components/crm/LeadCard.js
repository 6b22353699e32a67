import { useNavigation } from '@react-navigation/native';
import { formatPrice, formatRelativeDay, joinDetails } from '../../domain/common/formatting.js';
import { LEAD_STATUS_LABELS } from '../../domain/crm/leads.js';
import { listOpenQuoteValues } from '../../domain/crm/openQuotes.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { useSession } from '../../hooks/useSession.js';
import { OwnerName } from '../account/OwnerName.js';
import { DueBadge } from '../tasks/DueBadge.js';
import { Avatar, Badge, Card, Divider, Icon, ListRow, Row, SecondaryText, Text } from '../ui/index.js';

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

function LeadFigures({ lead }) {
  const { company, currentDate } = useSession();
  const currentTime = useCurrentTime();
  const openAmounts = listOpenQuoteValues(lead, currentDate).map(({ amount, currency }) =>
    formatPrice(amount, currency, company.locale),
  );

  return (
    <Row justify="space-between" wrap>
      <SecondaryText>
        {lead.lastContactAt === null
          ? 'No contact logged'
          : `Last contact: ${formatRelativeDay(lead.lastContactAt, currentTime)}`}
      </SecondaryText>
      {openAmounts.length > 0 && <Text variant="detailStrong">{`${openAmounts.join(' + ')} open`}</Text>}
    </Row>
  );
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
      <LeadFigures lead={lead} />
      <OwnerName ownerId={lead.ownerId} />
      {lead.nextTask && (
        <>
          <Divider />
          <Row>
            <Icon name="bell" size={16} color="secondaryText" />
            <Text variant="detail" numberOfLines={2} fill>
              {lead.nextTask.title}
            </Text>
            <DueBadge dueAt={lead.nextTask.dueAt} />
          </Row>
        </>
      )}
    </Card>
  );
}
