import { CheckMark } from './CheckMark.js';
import { ListRow } from '../lists/ListRow.js';

export function CheckboxRow({ isChecked, onChange, ...rowProps }) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      padding="xs"
      trailing={<CheckMark isChecked={isChecked} />}
      onPress={() => onChange(!isChecked)}
      {...rowProps}
    />
  );
}
