import { useState } from 'react';
import { UploadList } from '../../components/attachments/UploadList.js';
import { useUploadQueue } from '../../components/attachments/useUploadQueue.js';
import { LeadContactCard } from '../../components/crm/LeadContactCard.js';
import { LEAD_TAB_LABELS, LEAD_TABS } from '../../components/crm/leadTabs.js';
import { useLeadActions } from '../../components/crm/useLeadActions.js';
import { useLeadRecords } from '../../components/crm/useLeadRecords.js';
import { TaskCard } from '../../components/tasks/TaskCard.js';
import {
  ActionBar,
  Button,
  Column,
  DetailLayout,
  EmptyState,
  Notice,
  PagedList,
  PendingScreen,
  SegmentedControl,
} from '../../components/ui/index.js';
import { getReadableOwnerId } from '../../domain/company/roles.js';
import { useSession } from '../../hooks/useSession.js';
import { useGetLeadQuery } from '../../store/leadApi.js';

export function LeadDetailScreen({ navigation, route }) {
  const { user } = useSession();
  const leadKey = { leadId: route.params.leadId, ownerId: getReadableOwnerId(user) };
  const [collectionName, setCollectionName] = useState('Activity');
  const [hasUnloggedCall, setHasUnloggedCall] = useState(false);
  const leadQuery = useGetLeadQuery(leadKey);
  const recordsQuery = useLeadRecords(leadKey, collectionName);
  const lead = leadQuery.currentData;
  const uploadQueue = useUploadQueue();
  const actions = useLeadActions(lead, uploadQueue.addUploads);
  if (!lead) return <PendingScreen title="Lead" query={leadQuery} />;

  const isOwner = lead.ownerId === user.id;
  const { renderRecord, emptyState, primaryButton } = LEAD_TABS[collectionName];

  function logCall() {
    setHasUnloggedCall(false);
    setCollectionName('Activity');
    actions.logActivity();
  }

  const header = (
    <Column gap="md">
      <LeadContactCard lead={lead} isOwner={isOwner} onCall={() => setHasUnloggedCall(isOwner)} />
      {hasUnloggedCall && (
        <Notice tone="info" message="How did the call go?" action={{ label: 'Log call', onPress: logCall }} />
      )}
      {lead.nextTask && <TaskCard task={lead.nextTask} subtitle="Next follow-up" />}
      <SegmentedControl
        label="Records"
        labelsByValue={LEAD_TAB_LABELS}
        value={collectionName}
        onChange={setCollectionName}
      />
    </Column>
  );

  return (
    <DetailLayout
      title="Lead"
      action={
        isOwner && {
          icon: 'edit-2',
          label: 'Edit lead',
          onPress: () => navigation.navigate('LeadForm', { lead }),
        }
      }
    >
      <PagedList
        query={recordsQuery}
        onRefresh={leadQuery.refetch}
        header={header}
        topGap="md"
        renderItem={(record) => renderRecord(record, isOwner ? actions : null)}
        emptyState={<EmptyState {...emptyState} isCompact />}
      />
      {isOwner && (
        <ActionBar header={<UploadList {...uploadQueue} />}>
          <Button label="New quote" icon="file-text" variant="tinted" fill onPress={actions.createQuote} />
          <Button
            label={primaryButton.label}
            icon={primaryButton.icon}
            fill
            onPress={actions[primaryButton.actionName]}
          />
        </ActionBar>
      )}
    </DetailLayout>
  );
}
