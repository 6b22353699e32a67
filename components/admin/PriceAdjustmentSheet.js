import { useForm, useWatch } from 'react-hook-form';
import { object } from 'yup';
import { adjustPrice, ROUNDING_INCREMENTS } from '../../domain/catalogue/priceChanges.js';
import { buildAdjustmentSchema } from '../../domain/catalogue/priceListSchemas.js';
import { castIfValid } from '../../domain/common/fields.js';
import { formatCurrency } from '../../domain/common/formatting.js';
import { useSession } from '../../hooks/useSession.js';
import { createFormResolver } from '../forms/createFormResolver.js';
import { Chip, FormSheet, Row, SecondaryText, TextField } from '../ui/index.js';

/** sign is '' for a rise and '-' for a reduction. Closes with { changePct, increment }. */
export function PriceAdjustmentSheet({ title, subtitle, sign, examplePrice, currency, onClose }) {
  const { locale } = useSession().company;
  const pctSchema = buildAdjustmentSchema(locale);
  const form = useForm({
    defaultValues: { pct: '', increment: null },
    resolver: createFormResolver(object({ pct: pctSchema })),
  });
  const input = useWatch({ control: form.control });
  const buildAdjustment = (pct) => ({ changePct: `${sign}${pct}`, increment: input.increment });
  const validPct = castIfValid(pctSchema, input.pct);
  const formatAmount = (amount) => formatCurrency(amount, currency, locale);
  const exampleText = validPct
    ? `For example, ${formatAmount(examplePrice)} becomes ${formatAmount(adjustPrice(examplePrice, buildAdjustment(validPct)))}`
    : 'Nothing changes until you save.';

  return (
    <FormSheet
      title={title}
      subtitle={subtitle}
      form={form}
      submitLabel="Done"
      onSubmit={({ pct }) => onClose(buildAdjustment(pct))}
    >
      <TextField form={form} name="pct" label="Percentage" type="decimal" unit="%" autoFocus />
      <Row wrap style={{ rowGap: 0 }}>
        {[null, ...ROUNDING_INCREMENTS].map((increment) => (
          <Chip
            key={String(increment)}
            label={increment ? `To ${increment}` : 'No rounding'}
            aria-label={increment ? `Round to ${increment}` : 'No rounding'}
            isSelected={increment === input.increment}
            onPress={() => form.setValue('increment', increment)}
          />
        ))}
      </Row>
      <SecondaryText>{exampleText}</SecondaryText>
    </FormSheet>
  );
}
