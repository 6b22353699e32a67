import { useNavigation } from '@react-navigation/native';
import { OwnerName } from '../account/OwnerName.js';
import { Avatar, Chevron, ListRow, Row } from '../ui/index.js';

/** The client and site of a quote or an order, with its status badge. Pressing it opens the lead. */
export function ClientSummary({ record, badge }) {
  const navigation = useNavigation();

  return (
    <>
      <ListRow
        accessibilityHint="Opens the lead"
        title={record.clientName}
        subtitle={record.siteName}
        leading={<Avatar name={record.clientName} />}
        trailing={
          <Row gap="xs">
            {badge}
            <Chevron />
          </Row>
        }
        padding="none"
        onPress={() => navigation.navigate('LeadDetail', { leadId: record.leadId }, { pop: true })}
      />
      <OwnerName ownerId={record.ownerId} suffix="read-only" />
    </>
  );
}
