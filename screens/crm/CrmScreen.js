import { useState } from 'react';
import { useOwnerFilter } from '../../components/account/useOwnerFilter.js';
import { LeadCard } from '../../components/crm/LeadCard.js';
import { ExportSheet } from '../../components/exports/ExportSheet.js';
import {
  BrandHeader,
  Button,
  ChipBar,
  ChipTabs,
  Column,
  EmptyState,
  MenuSheet,
  PagedList,
  Row,
  SearchField,
  useOpenSheet,
} from '../../components/ui/index.js';
import { formatCount } from '../../domain/common/formatting.js';
import { LEAD_STATUS_LABELS } from '../../domain/crm/leads.js';
import { useDueTaskCount } from '../../hooks/useDueTaskCount.js';
import { useSearchText } from '../../hooks/useSearchText.js';
import { useSession } from '../../hooks/useSession.js';
import { useListLeadsInfiniteQuery } from '../../store/leadApi.js';

const STATUS_FILTER_LABELS = { '': 'All', ...LEAD_STATUS_LABELS };

export function CrmScreen({ navigation }) {
  const openSheet = useOpenSheet();
  const [status, setStatus] = useState('');
  const { searchText, fieldProps, clearSearch } = useSearchText();
  const { ownerId, ownerChip } = useOwnerFilter();
  const leadsQuery = useListLeadsInfiniteQuery({ ownerId, status, searchText, includesNextTask: true });
  const { user } = useSession();
  const dueTaskCount = useDueTaskCount();

  function clearFilters() {
    setStatus('');
    clearSearch();
  }

  function addLead() {
    // A filter could hide the new lead.
    clearFilters();
    navigation.navigate('LeadForm');
  }

  function openSpreadsheetMenu() {
    const actions = [
      { label: 'Import leads', icon: 'upload', onPress: () => navigation.navigate('LeadImport') },
      {
        label: 'Export leads',
        icon: 'download',
        onPress: () => openSheet(ExportSheet, { kind: 'leads', ownerId }),
      },
    ];
    openSheet(MenuSheet, { title: 'Import or export', actions });
  }

  function renderEmptyState() {
    if (searchText || status) {
      return (
        <EmptyState
          icon="search"
          title="No leads match"
          message="Try another name, number or status."
          action={{ label: 'Clear', onPress: clearFilters }}
        />
      );
    }
    if (ownerId !== null && ownerId !== user.id) {
      return (
        <EmptyState
          icon="users"
          title="This person has no leads"
          message="Choose someone else, or everyone, above."
        />
      );
    }
    return (
      <EmptyState
        icon="user-plus"
        title="Add your first lead"
        message="Keep each client’s calls, site visits and quotes together."
        action={{ label: 'Add lead', icon: 'plus', onPress: addLead }}
      />
    );
  }

  return (
    <Column fill>
      <BrandHeader
        title="CRM"
        subtitle={dueTaskCount > 0 ? `${formatCount(dueTaskCount, 'follow-up')} due` : 'No follow-ups due'}
        action={{ label: 'My tasks', icon: 'check-square', onPress: () => navigation.navigate('Tasks') }}
      >
        <Row>
          <Column fill>
            <SearchField label="Search leads" placeholder="Search leads" {...fieldProps} />
          </Column>
          <Button label="New lead" icon="plus" variant="header" onPress={addLead} />
        </Row>
      </BrandHeader>
      <ChipBar action={{ icon: 'more-vertical', label: 'Import or export', onPress: openSpreadsheetMenu }}>
        {ownerChip}
        <ChipTabs labelsByValue={STATUS_FILTER_LABELS} value={status} onChange={setStatus} />
      </ChipBar>
      <PagedList
        key={status}
        query={leadsQuery}
        renderItem={(lead) => <LeadCard lead={lead} />}
        emptyState={renderEmptyState()}
      />
    </Column>
  );
}
