import { Card, Row, SecondaryText, TextField } from '../ui/index.js';
import { CurrencyField } from './CurrencyField.js';

/** Edits the form field monthlyTarget. */
export function MonthlyTargetCard({ form }) {
  return (
    <Card gap="sm">
      <Row align="flex-start">
        <TextField
          form={form}
          name="monthlyTarget.amount"
          label="Revenue"
          type="decimal"
          placeholder="No target"
          fill
        />
        <CurrencyField form={form} name="monthlyTarget.currency" fill />
      </Row>
      <SecondaryText>
        Their orders in this currency count, before tax and other items. It applies to every month, past ones
        too.
      </SecondaryText>
    </Card>
  );
}
