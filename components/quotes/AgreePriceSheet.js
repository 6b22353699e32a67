import { useMemo } from 'react';
import { Decimal } from '../../domain/common/decimal.js';
import { formatCurrency } from '../../domain/common/formatting.js';
import { listRoundSuggestions, listScaledSuggestions } from '../../domain/quotes/agreedPrice.js';
import { calculateQuoteTotals } from '../../domain/quotes/pricing.js';
import { Chip, ChipRow, FieldRow, FormSheet, InsetCard, TextField } from '../ui/index.js';
import { SavingBadge, TotalsRows } from './TotalsCard.js';
import { useAgreedPriceForm } from './useAgreedPriceForm.js';

/** Sets the overall discount of quote, directly or from the amount payable. Closes with { discountPct }. */
export function AgreePriceSheet({ quote, onClose }) {
  const { form, input, context, discountPct, updateLinkedField, selectAmount } = useAgreedPriceForm(quote);
  const { role, locale } = context;
  const pricedQuote = { ...quote, discountPct: discountPct ?? '0' };
  const totals = calculateQuoteTotals(pricedQuote);
  const totalsProps = { quote: pricedQuote, totals, hasInvalidDiscount: !discountPct };
  const roundSuggestions = useMemo(
    () => listRoundSuggestions(quote, { role, locale }),
    [quote, role, locale],
  );
  const suggestions = [...listScaledSuggestions(quote, input.amount, context), ...roundSuggestions];
  const currencySymbol = formatCurrency(0, quote.currency, locale, 0).replace('0', '').trim();
  const buildFieldProps = (name) => ({
    form,
    name,
    type: 'decimal',
    fill: true,
    onEdit: (text) => updateLinkedField(name, text),
  });

  return (
    <FormSheet
      title="Agree the price"
      subtitle="Type either figure"
      form={form}
      submitLabel="Use this price"
      onSubmit={onClose}
    >
      <FieldRow form={form} fieldNames={['discountPct', 'amount']}>
        <TextField label="Overall discount" unit="%" {...buildFieldProps('discountPct')} />
        <TextField label="Client pays" prefix={currencySymbol} {...buildFieldProps('amount')} />
      </FieldRow>
      <ChipRow>
        {suggestions.map(({ label, amount }) => (
          <Chip
            key={label}
            label={label}
            isSelected={Boolean(discountPct) && new Decimal(amount).equals(totals.amountPayable)}
            onPress={() => selectAmount(amount)}
          />
        ))}
      </ChipRow>
      <InsetCard>
        <TotalsRows {...totalsProps} isCompact />
      </InsetCard>
      <SavingBadge {...totalsProps} />
    </FormSheet>
  );
}
