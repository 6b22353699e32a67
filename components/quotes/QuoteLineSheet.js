import {
  formatCurrency,
  formatNumber,
  formatPrice,
  formatProductName,
  joinDetails,
} from '../../domain/common/formatting.js';
import { calculateLineTotals } from '../../domain/quotes/pricing.js';
import { useProductsById } from '../../hooks/useCatalogue.js';
import { useServices } from '../../hooks/useServices.js';
import { useSession } from '../../hooks/useSession.js';
import { Thumbnail } from '../media/MediaImage.js';
import {
  ConfirmSheet,
  FormSheet,
  IconButton,
  Row,
  SectionHeader,
  TextField,
  useOpenSheet,
} from '../ui/index.js';
import { AreaFields } from './AreaFields.js';
import { SuppliedQuantity } from './SuppliedQuantity.js';
import { useQuoteLineForm } from './useQuoteLineForm.js';

/**
 * Closes with { action: 'submit', line } after the optional onSubmit(line) resolves. With isExistingLine it can
 * close with { action: 'remove' }. With stepLabel the line is one of a series, and it can close with { action: 'skip' }.
 */
export function QuoteLineSheet({
  line,
  currency,
  overallDiscountPct,
  isExistingLine,
  stepLabel,
  onSubmit,
  onClose,
}) {
  const openSheet = useOpenSheet();
  const { haptics } = useServices().device;
  const { locale } = useSession().company;
  const product = useProductsById().get(line.productId);
  const { form, input, measuredLine, pricedLine, buildEditedLine } = useQuoteLineForm(
    line,
    overallDiscountPct,
  );
  const lineTotal = pricedLine && formatCurrency(calculateLineTotals(pricedLine).lineTotal, currency, locale);

  async function submitLine(values) {
    const editedLine = buildEditedLine(values);
    await onSubmit?.(editedLine);
    haptics.playSuccess();
    onClose({ action: 'submit', line: editedLine });
  }

  async function removeLine() {
    const isConfirmed = await openSheet(ConfirmSheet, {
      title: 'Remove this line?',
      message: 'Its measurements are removed with it.',
      confirmLabel: 'Remove',
    });
    if (isConfirmed) onClose({ action: 'remove' });
  }

  return (
    <FormSheet
      title={formatProductName(product)}
      subtitle={`${formatPrice(line.unitPrice, currency, locale)} / box of ${formatNumber(line.boxCoverageM2, locale, 4)} m²`}
      leading={<Thumbnail url={product?.thumbnailUrl} />}
      headerAction={isExistingLine && <IconButton icon="trash-2" label="Remove line" onPress={removeLine} />}
      form={form}
      submitLabel={joinDetails(isExistingLine ? 'Update line' : 'Add to quote', lineTotal)}
      onSubmit={submitLine}
    >
      {stepLabel && (
        <SectionHeader
          title={stepLabel}
          action={{ label: 'Skip', onPress: () => onClose({ action: 'skip' }) }}
        />
      )}
      <AreaFields form={form} input={input} measuredLine={measuredLine} autoFocus={!isExistingLine} />
      <Row align="flex-start">
        <TextField form={form} name="wastePct" label="Waste" type="decimal" unit="%" fill />
        <TextField form={form} name="discountPct" label="Discount" type="decimal" unit="%" fill />
      </Row>
      <SuppliedQuantity line={measuredLine} areaUnit={input.unit} />
    </FormSheet>
  );
}

/** Returns openLineSheet(props), which resolves with the sheet's result or { action: 'dismiss' }. */
export function useOpenLineSheet() {
  const openSheet = useOpenSheet();
  return async (props) => (await openSheet(QuoteLineSheet, props)) ?? { action: 'dismiss' };
}
