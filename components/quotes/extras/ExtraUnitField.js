import { TextField } from '../../ui/index.js';

export function ExtraUnitField({ form, fill }) {
  return (
    <TextField
      form={form}
      name="unit"
      label="Unit"
      placeholder="bags, kg…"
      autoCapitalize="none"
      nextFieldName="rate"
      fill={fill}
    />
  );
}
