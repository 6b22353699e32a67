import { useState } from 'react';
import {
  formatArea,
  formatCurrency,
  formatNumber,
  formatPrice,
  formatProductName,
  joinDetails,
} from '../../domain/common/formatting.js';
import { UserError } from '../../domain/common/UserError.js';
import { findMeasuredLine } from '../../domain/quotes/lineSchemas.js';
import { buildAlternativeLine, replaceLineTile } from '../../domain/quotes/lineTiles.js';
import { calculateLineTotals } from '../../domain/quotes/pricing.js';
import { getShownAreaUnit, switchToBoxes } from '../../domain/quotes/quantityInput.js';
import { validateNewLine } from '../../domain/quotes/quoteDrafts.js';
import { formatSurface } from '../../domain/quotes/roomFormats.js';
import { useAreaUnit } from '../../hooks/useAreaUnit.js';
import { useProductsById } from '../../hooks/useCatalogue.js';
import { useServices } from '../../hooks/useServices.js';
import { useSession } from '../../hooks/useSession.js';
import { Thumbnail } from '../media/MediaImage.js';
import {
  Chip,
  FormSheet,
  IconButton,
  Row,
  SectionHeader,
  Text,
  useOpenSheet,
  useToastAction,
} from '../ui/index.js';
import { AreaFields } from './AreaFields.js';
import { LinePriceFields } from './LinePriceFields.js';
import { SuppliedQuantity } from './SuppliedQuantity.js';
import { TilePickerSheet } from './TilePickerSheet.js';
import { useQuoteLineForm } from './useQuoteLineForm.js';

/** The area of a line that follows its room, or the line that it is an alternative to. */
function DerivedArea({ line, lines, rooms }) {
  const { locale } = useSession().company;
  const mainLine = lines.find(({ id }) => id === line.alternativeToLineId);
  const mainProduct = useProductsById().get(mainLine?.productId);
  const origin = mainLine
    ? `Instead of ${formatProductName(mainProduct)}`
    : joinDetails(line.roomName, formatSurface(line, rooms, locale));

  return (
    <Text variant="bodyStrong">
      {joinDetails(origin, formatArea(line.areaM2, line.measurement.unit, locale))}
    </Text>
  );
}

/**
 * With isExistingLine, it also takes the quote's priceList, lines and rooms. Closes with one of:
 * - { action: 'submit', line }, after the optional onSubmit(line) resolves. An existing line may add `alternative`,
 *   a new line, or `nextAction`, the name of one of lineActions ({ name, label, icon }).
 * - { action: 'remove' }, for an existing line.
 * - { action: 'skip' }, from minSkipTime on, for a line of a series, which has a stepLabel.
 */
export function QuoteLineSheet({
  line: initialLine,
  currency,
  overallDiscountPct = '0',
  isExistingLine,
  priceList,
  lines = [],
  rooms = [],
  lineActions = [],
  stepLabel,
  minSkipTime = 0,
  onSubmit,
  onClose,
}) {
  const openSheet = useOpenSheet();
  const { haptics } = useServices().device;
  const { locale } = useSession().company;
  const { rememberAreaUnit } = useAreaUnit();
  const [retiledLine, setRetiledLine] = useState(null);
  const line = retiledLine ?? initialLine;
  const product = useProductsById().get(line.productId);
  const lineForm = useQuoteLineForm(line, { currency, overallDiscountPct });
  const { form, input, measuredLine, pricedLine, updateInput, buildEditedLine } = lineForm;
  const lineTotal = pricedLine && formatCurrency(calculateLineTotals(pricedLine).lineTotal, currency, locale);

  async function submitLine(values, resultFields) {
    const editedLine = buildEditedLine(values);
    await onSubmit?.(editedLine);
    if (!values.retained && values.method !== 'boxes') rememberAreaUnit(editedLine.measurement.unit);
    haptics.playSuccess();
    onClose({ action: 'submit', line: editedLine, ...resultFields });
  }

  function skipLine() {
    if (Date.now() >= minSkipTime) onClose({ action: 'skip' });
  }

  function pickTile(title, lineCount) {
    const validationError = validateNewLine({ lineCount, priceList, currency });
    if (validationError) {
      throw new UserError(`No tile can be picked at lineCount ${lineCount}`, validationError);
    }
    return openSheet(TilePickerSheet, { title, priceList, lines });
  }

  const tileChange = useToastAction(async () => {
    const pickedProduct = await pickTile('Change tile', lines.length - 1);
    if (!pickedProduct || pickedProduct.id === line.productId) return;
    const newLine = replaceLineTile(line, pickedProduct, priceList);
    setRetiledLine(newLine);
    if (input.method === 'boxes') {
      updateInput(switchToBoxes(input, { measuredLine: findMeasuredLine(input, { line: newLine, locale }) }));
    }
    if (input.priceField === 'netRate') updateInput({ priceField: 'discountPct', discountPct: '0' });
  });

  const alternativeOffer = useToastAction(
    form.handleSubmit(async (values) => {
      const pickedProduct = await pickTile('Offer an alternative', lines.length);
      if (!pickedProduct) return;
      if (pickedProduct.id === line.productId) {
        throw new UserError(
          `Product ${line.productId} is the line's own`,
          'Choose a different tile as the alternative.',
        );
      }
      await submitLine(values, {
        alternative: buildAlternativeLine(buildEditedLine(values), pickedProduct, priceList),
      });
    }),
  );

  const lineAction = useToastAction((nextAction) =>
    form.handleSubmit((values) => submitLine(values, { nextAction }))(),
  );

  return (
    <FormSheet
      title={formatProductName(product)}
      subtitle={`${formatPrice(line.unitPrice, currency, locale)} / box of ${formatNumber(line.boxCoverageM2, locale, 4)}\u00a0m²`}
      leading={<Thumbnail url={product?.thumbnailUrl} />}
      headerAction={
        isExistingLine && (
          <IconButton icon="trash-2" label="Remove line" onPress={() => onClose({ action: 'remove' })} />
        )
      }
      form={form}
      hasUnsavedInput={retiledLine !== null}
      submitLabel={joinDetails(isExistingLine ? 'Update line' : 'Add to quote', lineTotal)}
      onSubmit={(values) => submitLine(values)}
    >
      {stepLabel && <SectionHeader title={stepLabel} action={{ label: 'Skip', onPress: skipLine }} />}
      {line.surface || line.alternativeToLineId ? (
        <DerivedArea line={line} lines={lines} rooms={rooms} />
      ) : (
        <AreaFields lineForm={lineForm} hasRoomField={!line.roomId} autoFocus={!isExistingLine} />
      )}
      <LinePriceFields lineForm={lineForm} />
      <SuppliedQuantity line={measuredLine} areaUnit={getShownAreaUnit(input)} />
      {isExistingLine && (
        <Row wrap style={{ rowGap: 0 }}>
          <Chip label="Change tile" icon="repeat" onPress={() => tileChange.run()} />
          {!line.alternativeToLineId && (
            <Chip label="Offer an alternative" icon="plus" onPress={() => alternativeOffer.run()} />
          )}
          {lineActions.map(({ name, label, icon }) => (
            <Chip key={name} label={label} icon={icon} onPress={() => lineAction.run(name)} />
          ))}
        </Row>
      )}
    </FormSheet>
  );
}

/** Returns openLineSheet(props), which resolves with the sheet's result or { action: 'dismiss' }. */
export function useOpenLineSheet() {
  const openSheet = useOpenSheet();
  return async (props) => (await openSheet(QuoteLineSheet, props)) ?? { action: 'dismiss' };
}
