import { TaskCard } from '../../components/tasks/TaskCard.js';
import {
  Column,
  DetailLayout,
  EmptyState,
  getPagedItems,
  PagedList,
  SectionHeader,
} from '../../components/ui/index.js';
import { getTaskGroup } from '../../domain/crm/tasks.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { useListOpenTasksInfiniteQuery } from '../../store/taskApi.js';

const GROUP_HEADERS = {
  overdue: { title: 'Overdue', color: 'error' },
  today: { title: 'Today' },
  upcoming: { title: 'Upcoming' },
};

export function TasksScreen({ navigation }) {
  const currentTime = useCurrentTime();
  const tasksQuery = useListOpenTasksInfiniteQuery();
  const groups = getPagedItems(tasksQuery.currentData).map((task) =>
    task.isUnreadable ? null : getTaskGroup(task.dueAt, currentTime),
  );

  // Tasks are ordered by dueAt, so each group is contiguous.
  const renderTask = (task, index) => (
    <Column gap="sm">
      {groups.indexOf(groups[index]) === index && <SectionHeader {...GROUP_HEADERS[groups[index]]} />}
      <TaskCard
        task={task}
        subtitle={task.leadName}
        onOpenLead={() => navigation.navigate('LeadDetail', { leadId: task.leadId })}
      />
    </Column>
  );

  return (
    <DetailLayout title="My tasks">
      <PagedList
        query={tasksQuery}
        renderItem={renderTask}
        gap="sm"
        topGap="lg"
        emptyState={
          <EmptyState
            icon="check"
            title="You’re all caught up"
            message="Open a lead to schedule its next follow-up."
            action={{
              label: 'Go to leads',
              onPress: () => navigation.navigate('CrmTab', { screen: 'Crm', pop: true }),
            }}
          />
        }
      />
    </DetailLayout>
  );
}
