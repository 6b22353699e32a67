import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';

const INPUT_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const INPUT_STYLE = { font: '500 20px system-ui', padding: 16, borderRadius: 12, border: '1px solid #8885' };

export function BrowserDatePicker({ value, mode, minimumDate, scheme, onChange }) {
  const pattern = INPUT_PATTERNS[mode];

  return (
    <input
      type={mode}
      aria-label={mode === 'date' ? 'Date' : 'Time'}
      required
      defaultValue={format(value, pattern)}
      min={minimumDate && format(minimumDate, pattern)}
      onChange={({ target }) => target.validity.valid && onChange(parse(target.value, pattern, value))}
      style={{ ...INPUT_STYLE, colorScheme: scheme }}
    />
  );
}
