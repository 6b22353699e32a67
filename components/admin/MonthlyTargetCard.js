import { Card, Row, SecondaryText, TextField } from '../ui/index.js';

/** Edits the form field monthlyTarget. */
export function MonthlyTargetCard({ form }) {
  return (
    <Card gap="sm">
      <Row align="flex-start">
        <TextField
          form={form}
          name="monthlyTarget.amount"
          label="Revenue target"
          type="decimal"
          placeholder="No target"
          fill
        />
        <TextField
          form={form}
          name="monthlyTarget.currency"
          label="Currency"
          autoCapitalize="characters"
          autoCorrect={false}
          fill
        />
      </Row>
      <SecondaryText>
        Their orders in this currency count, before tax and other items. It applies to every month, past ones
        too.
      </SecondaryText>
    </Card>
  );
}
