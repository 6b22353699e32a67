import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { formatDecimalInput } from '../../../domain/common/decimalInput.js';
import { roundDiscount } from '../../../domain/quotes/pricing.js';
import { useSession } from '../../../hooks/useSession.js';
import { TextField } from '../../ui/index.js';

/** An agreed price sets a discount with ten decimals. The form keeps them, and the field shows two. */
export function OverallDiscountField({ editor: { form, draft, hasInvalidDiscount } }) {
  const { locale } = useSession().company;
  const text = useWatch({ control: form.control, name: 'discountPct' });
  const [typedText, setTypedText] = useState(null);
  const roundedText = formatDecimalInput(roundDiscount(draft.discountPct), locale);

  return (
    <TextField
      form={form}
      name="discountPct"
      label="Overall discount"
      type="decimal"
      unit="%"
      value={text === typedText || hasInvalidDiscount ? text : roundedText}
      onEdit={setTypedText}
    />
  );
}
