import { formatRelativeDay, formatTime } from '../../domain/common/formatting.js';
import { getTaskGroup } from '../../domain/crm/tasks.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { Badge } from '../ui/index.js';

const GROUP_TONES = { overdue: 'error', today: 'warning', upcoming: 'neutral' };

export function DueBadge({ dueAt }) {
  const currentTime = useCurrentTime();
  const group = getTaskGroup(dueAt, currentTime);
  const dayLabel = formatRelativeDay(dueAt, currentTime);
  return (
    <Badge
      tone={GROUP_TONES[group]}
      label={group === 'today' ? `${dayLabel} ${formatTime(dueAt)}` : dayLabel}
    />
  );
}
