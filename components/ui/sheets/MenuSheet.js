import { Column } from '../Flex.js';
import { MenuRow } from '../ListRow.js';
import { Sheet } from './Sheet.js';

/** actions are { label, description, icon, isDestructive, onPress }; falsy entries are skipped. */
export function MenuSheet({ title, subtitle, actions, onClose }) {
  function runAction(action) {
    onClose();
    action.onPress();
  }

  return (
    <Sheet title={title} subtitle={subtitle}>
      <Column>
        {actions.filter(Boolean).map((action) => (
          <MenuRow
            key={action.label}
            aria-label={action.label}
            icon={action.icon}
            tone={action.isDestructive ? 'error' : 'primary'}
            title={action.label}
            titleColor={action.isDestructive ? 'error' : 'text'}
            subtitle={action.description}
            trailing={null}
            onPress={() => runAction(action)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
