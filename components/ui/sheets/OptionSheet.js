import { Column } from '../layout/Flex.js';
import { Icon } from '../controls/Icon.js';
import { ListRow } from '../lists/ListRow.js';
import { Sheet } from './Sheet.js';

/** options are { value, label, description, leading, isDisabled }. Closes with the chosen value. */
export function OptionSheet({ title, subtitle, options, selectedValue, onClose }) {
  return (
    <Sheet title={title} subtitle={subtitle}>
      <Column role="radiogroup">
        {options.map(({ value, label, description, leading, isDisabled }) => (
          <ListRow
            key={value}
            role="radio"
            aria-checked={value === selectedValue}
            title={label}
            titleColor={isDisabled ? 'secondaryText' : 'text'}
            subtitle={description}
            leading={leading}
            disabled={isDisabled}
            trailing={value === selectedValue && <Icon name="check" color="primary" />}
            onPress={() => onClose(value)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
