import { AttachmentCard } from '../attachments/AttachmentCard.js';
import { QuoteCard } from '../quotes/QuoteCard.js';
import { TaskCard } from '../tasks/TaskCard.js';
import { ActivityCard } from './ActivityCard.js';
import { QuoteEventCard } from './QuoteEventCard.js';

export const LEAD_TAB_LABELS = {
  Activity: 'Activity',
  Task: 'Tasks',
  Attachment: 'Attachments',
  Quote: 'Quotes',
};

const LOG_ACTIVITY_BUTTON = { label: 'Log activity', icon: 'plus', actionName: 'logActivity' };

/** Keyed by collection name. actions is the result of useLeadActions, or null on someone else's lead. */
export const LEAD_TABS = {
  Activity: {
    renderRecord: (entry, actions) =>
      entry.eventType ? (
        <QuoteEventCard event={entry} />
      ) : (
        <ActivityCard activity={entry} onEdit={actions?.editActivity} />
      ),
    emptyState: {
      icon: 'message-square',
      title: 'No activity yet',
      message: 'Calls, visits, sent quotes and orders appear here.',
    },
    primaryButton: LOG_ACTIVITY_BUTTON,
  },
  Task: {
    renderRecord: (task) => <TaskCard task={task} />,
    emptyState: {
      icon: 'check-square',
      title: 'No tasks yet',
      message: 'A task reminds you when a follow-up is due.',
    },
    primaryButton: { label: 'Add task', icon: 'plus', actionName: 'addTask' },
  },
  Attachment: {
    renderRecord: (attachment) => <AttachmentCard attachment={attachment} />,
    emptyState: {
      icon: 'paperclip',
      title: 'No attachments yet',
      message: 'Keep site photos, plans and schedules here.',
    },
    primaryButton: { label: 'Attach', icon: 'paperclip', actionName: 'attachFiles' },
  },
  Quote: {
    renderRecord: (quote) => <QuoteCard quote={quote} />,
    emptyState: {
      icon: 'file-text',
      title: 'No quotations yet',
      message: 'Quotes for this client appear here.',
    },
    primaryButton: LOG_ACTIVITY_BUTTON,
  },
};
