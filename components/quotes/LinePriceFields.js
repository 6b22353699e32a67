import { formatDecimalInput } from '../../domain/common/decimalInput.js';
import { RATE_UNIT_LABELS } from '../../domain/quotes/negotiation.js';
import { calculateNetRate, roundDiscount } from '../../domain/quotes/pricing.js';
import { getShownAreaUnit } from '../../domain/quotes/quantityInput.js';
import { useSession } from '../../hooks/useSession.js';
import {
  FieldRow,
  listOptions,
  OptionSheet,
  PickerField,
  Row,
  TextField,
  useOpenSheet,
} from '../ui/index.js';
import { trimZeroFraction } from './useQuoteLineForm.js';

/** The line form's waste, discount and net rate. Typing one of the last two sets the other. */
export function LinePriceFields({ lineForm: { form, input, pricedLine, updateInput } }) {
  const openSheet = useOpenSheet();
  const { locale } = useSession().company;
  const isInBoxes = input.method === 'boxes';
  const rateUnit = input.rateUnit ?? (isInBoxes ? 'box' : getShownAreaUnit(input));

  function buildLinkedFieldProps(name, derivedValue) {
    function changeText(text) {
      const fixesRateUnit = name === 'netRate' && form.getValues('rateUnit') === null;
      updateInput({ priceField: name, [name]: text, ...(fixesRateUnit && { rateUnit }) });
      form.trigger(['discountPct', 'netRate']);
    }

    const derivedText = derivedValue ? formatDecimalInput(derivedValue, locale) : '';
    const value = input.priceField === name ? input[name] : derivedText;
    return { form, name, value, onChangeText: changeText, type: 'decimal', fill: true };
  }

  async function chooseRateUnit() {
    const chosenUnit = await openSheet(OptionSheet, {
      title: 'Net rate per',
      options: listOptions(RATE_UNIT_LABELS),
      selectedValue: rateUnit,
    });
    if (!chosenUnit) return;
    updateInput({ rateUnit: chosenUnit });
    form.trigger('netRate');
  }

  return (
    <>
      <Row align="flex-start">
        {!isInBoxes && <TextField form={form} name="wastePct" label="Waste" type="decimal" unit="%" fill />}
        <TextField
          {...buildLinkedFieldProps('discountPct', pricedLine && roundDiscount(pricedLine.discountPct))}
          label="Discount"
          unit="%"
        />
      </Row>
      <FieldRow form={form} fieldNames={['netRate']}>
        <TextField
          {...buildLinkedFieldProps(
            'netRate',
            pricedLine && trimZeroFraction(calculateNetRate(pricedLine, rateUnit)),
          )}
          label="Net rate"
        />
        <PickerField
          label="Per"
          valueLabel={RATE_UNIT_LABELS[rateUnit]}
          icon="chevron-down"
          onPress={chooseRateUnit}
          fill
        />
      </FieldRow>
    </>
  );
}
