import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { joinDetails } from '../../domain/common/formatting.js';
import { LEAD_STATUS_LABELS } from '../../domain/crm/leads.js';
import { formatPhoneNumber } from '../../domain/common/phoneNumbers.js';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/index.js';
import { OwnerName } from '../account/OwnerName.js';
import {
  Avatar,
  Badge,
  Card,
  Column,
  Icon,
  listOptions,
  OptionSheet,
  Row,
  SecondaryText,
  Text,
  Touchable,
  useOpenSheet,
  useToastAction,
} from '../ui/index.js';
import { ContactButtons } from './ContactButtons.js';
import { LeadStatusBadge } from './LeadCard.js';
import { useLeadLoss } from './useLeadLoss.js';
import { useSaveLead } from './useSaveLead.js';

function StatusButton({ lead }) {
  const openSheet = useOpenSheet();
  const isFocused = useIsFocused();
  const saveLead = useSaveLead();
  const { pickLossReason } = useLeadLoss();
  const label = LEAD_STATUS_LABELS[lead.status];
  const saveValues = (values) => saveLead({ id: lead.id, record: lead, values });

  async function changeLossReason() {
    const lossReason = await pickLossReason(lead.lossReason);
    if (lossReason !== undefined) await saveValues({ lossReason });
  }

  const statusChange = useToastAction(async () => {
    const status = await openSheet(OptionSheet, {
      title: 'Status',
      options: listOptions(LEAD_STATUS_LABELS),
      selectedValue: lead.status,
    });
    if (status === 'lost' && lead.status === 'lost') await changeLossReason();
    else if (status) await saveValues({ status });
  });
  // While the action waits for a sheet, the screen is not focused.
  const isSaving = statusChange.isPending && isFocused;

  return (
    <Touchable aria-label={`Status: ${label}`} onPress={statusChange.run} style={styles.statusButton}>
      {isSaving ? <Badge label="Saving…" /> : <LeadStatusBadge status={lead.status} hasMenu />}
    </Touchable>
  );
}

export function LeadContactCard({ lead, isOwner, onCall }) {
  const contactFields = [
    { icon: 'x-circle', text: lead.lossReason && `Lost: ${lead.lossReason}` },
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
        <Column gap="xs" align="flex-start" fill>
          <Text role="heading" variant="subheading">
            {lead.name}
          </Text>
          {isOwner ? <StatusButton lead={lead} /> : <LeadStatusBadge status={lead.status} />}
        </Column>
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

const styles = StyleSheet.create({
  // The negative margin keeps the touch target from adding to the badge's height.
  statusButton: { minHeight: MIN_TOUCH_SIZE, marginVertical: -spacing.sm, justifyContent: 'center' },
});
