import { Column } from '../layout/Flex.js';
import { MenuRow } from '../lists/ListRow.js';
import { Sheet } from './Sheet.js';

function getRowColors({ isDisabled, isDestructive }) {
  if (isDisabled) return { tone: 'neutral', titleColor: 'secondaryText' };
  return isDestructive ? { tone: 'error', titleColor: 'error' } : { tone: 'primary', titleColor: 'text' };
}

/**
 * actions are { label, description, icon, isDestructive, isDisabled, onPress }; falsy entries are skipped.
 * Closes with the result of the chosen onPress.
 */
export function MenuSheet({ title, subtitle, actions, onClose }) {
  function runAction(action) {
    // Deferred, so this sheet closes before the action opens another.
    onClose(Promise.resolve().then(() => action.onPress()));
  }

  return (
    <Sheet title={title} subtitle={subtitle}>
      <Column>
        {actions.filter(Boolean).map((action) => (
          <MenuRow
            key={action.label}
            aria-label={action.label}
            icon={action.icon}
            {...getRowColors(action)}
            title={action.label}
            disabled={action.isDisabled}
            subtitle={action.description}
            trailing={null}
            onPress={() => runAction(action)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
