import { format } from 'date-fns/format';
import { useEffect } from 'react';
import { MonthProgressCard } from '../../components/tasks/MonthProgressCard.js';
import { LeadStepCard, QuoteStepCard } from '../../components/tasks/NextStepCards.js';
import { TaskCard } from '../../components/tasks/TaskCard.js';
import {
  Column,
  DetailLayout,
  EmptyState,
  getPagedItems,
  Notice,
  PagedList,
  SectionHeader,
  Spinner,
} from '../../components/ui/index.js';
import { getTaskGroup } from '../../domain/crm/tasks.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { useSession } from '../../hooks/useSession.js';
import {
  useGetNextStepsQuery,
  useGetOwnSalesFiguresQuery,
  useListOpenTasksInfiniteQuery,
} from '../../store/taskApi.js';

const GROUP_HEADERS = {
  overdue: { title: 'Overdue', color: 'error' },
  today: { title: 'Today' },
  nextSteps: { title: 'Needs a next step' },
  upcoming: { title: 'Upcoming' },
};
const QUERY_OPTIONS = { refetchOnMountOrArgChange: true };

/** Returns { id, group, task, quote, lead } rows in the order of GROUP_HEADERS, each with one of the three records. */
function listRows(tasks, nextStepsQuery, currentTime) {
  const { quotes = [], leads = [] } = nextStepsQuery.data ?? {};
  const buildTaskRow = (task) =>
    task.isUnreadable
      ? { ...task, group: 'unreadable' }
      : { id: task.id, group: getTaskGroup(task.dueAt, currentTime), task };
  const rows = [
    ...tasks.map(buildTaskRow),
    ...quotes.map((quote) => ({ id: `quote:${quote.id}`, group: 'nextSteps', quote })),
    ...leads.map((lead) => ({ id: `lead:${lead.id}`, group: 'nextSteps', lead })),
  ];
  // Upcoming tasks wait for the next steps, which would otherwise move them from under a tap.
  const groups = nextStepsQuery.isLoading
    ? ['overdue', 'today']
    : [...Object.keys(GROUP_HEADERS), 'unreadable'];
  return groups.flatMap((group) => rows.filter((row) => row.group === group));
}

export function TasksScreen({ navigation }) {
  const currentTime = useCurrentTime();
  const { currentDate } = useSession();
  const tasksQuery = useListOpenTasksInfiniteQuery(undefined, QUERY_OPTIONS);
  const figuresQuery = useGetOwnSalesFiguresQuery(undefined, QUERY_OPTIONS);
  const nextStepsQuery = useGetNextStepsQuery(currentDate, QUERY_OPTIONS);
  const { refetch: refetchNextSteps } = nextStepsQuery;
  const rows = tasksQuery.currentData
    ? listRows(getPagedItems(tasksQuery.currentData), nextStepsQuery, currentTime)
    : [];

  // The user takes a next step on another screen.
  useEffect(() => navigation.addListener('focus', () => refetchNextSteps()), [navigation, refetchNextSteps]);

  const renderRow = ({ group, task, quote, lead }, index) => (
    <Column gap="sm">
      {rows[index - 1]?.group !== group && <SectionHeader {...GROUP_HEADERS[group]} />}
      {task && (
        <TaskCard task={task} onOpenLead={() => navigation.navigate('LeadDetail', { leadId: task.leadId })} />
      )}
      {quote && <QuoteStepCard quote={quote} />}
      {lead && <LeadStepCard lead={lead} />}
    </Column>
  );

  const header = (
    <Column gap="sm">
      <MonthProgressCard query={figuresQuery} />
      {nextStepsQuery.isError && (
        <Notice
          message="Your next steps didn’t load."
          action={{ label: 'Retry', onPress: () => refetchNextSteps() }}
        />
      )}
    </Column>
  );

  const emptyState = (
    <EmptyState
      icon="check"
      title="You’re all caught up"
      message="Open a lead to schedule its next follow-up."
      action={{
        label: 'Go to leads',
        onPress: () => navigation.navigate('CrmTab', { screen: 'Crm', pop: true }),
      }}
    />
  );

  return (
    <DetailLayout title="My tasks" subtitle={format(currentTime, 'EEEE d MMMM')}>
      <PagedList
        query={tasksQuery}
        items={rows}
        renderItem={renderRow}
        onRefresh={() => Promise.all([figuresQuery.refetch(), refetchNextSteps()])}
        header={header}
        gap="sm"
        topGap="lg"
        emptyState={nextStepsQuery.data ? emptyState : nextStepsQuery.isLoading && <Spinner />}
      />
    </DetailLayout>
  );
}
