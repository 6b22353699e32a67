import { FieldFrame } from './FieldFrame.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

/** A field that shows valueLabel and opens a picker when pressed. */
export function PickerField({ label, valueLabel, placeholder = 'Choose', icon, ...frameProps }) {
  return (
    <FieldFrame
      role="button"
      aria-label={`${label}: ${valueLabel || placeholder}`}
      label={label}
      trailing={icon && <Icon name={icon} size={18} color="secondaryText" />}
      {...frameProps}
    >
      <Text
        variant={valueLabel ? 'bodyMedium' : 'body'}
        color={valueLabel ? 'text' : 'secondaryText'}
        numberOfLines={2}
      >
        {valueLabel || placeholder}
      </Text>
    </FieldFrame>
  );
}
