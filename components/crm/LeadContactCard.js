import { joinDetails } from '../../domain/formatting.js';
import { LEAD_STATUS_LABELS } from '../../domain/leads.js';
import { formatPhoneNumber } from '../../domain/phoneNumbers.js';
import { useChangeLeadStatusMutation } from '../../store/leadApi.js';
import { OwnerName } from '../account/OwnerName.js';
import {
  Avatar,
  Card,
  Chip,
  Column,
  Icon,
  listOptions,
  OptionSheet,
  Row,
  SecondaryText,
  Text,
  useOpenSheet,
  useToastAction,
} from '../ui/index.js';
import { ContactButtons } from './ContactButtons.js';
import { LeadStatusBadge } from './LeadCard.js';

function StatusChip({ lead }) {
  const openSheet = useOpenSheet();
  const [changeStatus] = useChangeLeadStatusMutation();
  const label = LEAD_STATUS_LABELS[lead.status];
  const statusChange = useToastAction(async () => {
    const status = await openSheet(OptionSheet, {
      title: 'Status',
      options: listOptions(LEAD_STATUS_LABELS),
      selectedValue: lead.status,
    });
    if (status) await changeStatus({ leadId: lead.id, status }).unwrap();
  });
  return <Chip label={label} aria-label={`Status: ${label}`} hasMenu onPress={statusChange.run} />;
}

export function LeadContactCard({ lead, isOwner, onCall }) {
  const contactFields = [
    { icon: 'briefcase', text: lead.company },
    { icon: 'phone', text: lead.phone && formatPhoneNumber(lead.phone) },
    { icon: 'mail', text: lead.email },
    { icon: 'map-pin', text: lead.siteAddress },
    { icon: 'tag', text: joinDetails(lead.channel, lead.region, lead.source) },
  ].filter(({ text }) => text);

  return (
    <Card>
      <Row gap="md">
        <Avatar name={lead.name} size={52} />
        <Row justify="space-between" wrap fill>
          <Text role="heading" variant="subheading">
            {lead.name}
          </Text>
          {isOwner ? <StatusChip lead={lead} /> : <LeadStatusBadge status={lead.status} />}
        </Row>
      </Row>
      <Column gap="xs">
        {contactFields.map(({ icon, text }) => (
          <Row key={icon}>
            <Icon name={icon} size={14} color="secondaryText" />
            <SecondaryText selectable fill>
              {text}
            </SecondaryText>
          </Row>
        ))}
        <OwnerName ownerId={lead.ownerId} suffix="read-only" />
      </Column>
      <ContactButtons lead={lead} onCall={onCall} />
    </Card>
  );
}
