import { TextField } from '../ui/index.js';

/** Edits an ISO 4217 code. */
export function CurrencyField(fieldProps) {
  return <TextField label="Currency" autoCapitalize="characters" autoCorrect={false} {...fieldProps} />;
}
