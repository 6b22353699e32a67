import { formatNumber } from '../../../domain/common/formatting.js';
import { calculateLoadKg } from '../../../domain/quotes/pricing.js';
import { useProductsById } from '../../../hooks/useCatalogue.js';
import { useSession } from '../../../hooks/useSession.js';
import { Card, Icon, Row, SecondaryText, Text } from '../../ui/index.js';
import { ExtrasCard } from '../extras/ExtrasCard.js';
import { QuoteLineList } from '../QuoteLineList.js';
import { TotalsCard } from '../TotalsCard.js';

/** The read-only rooms, extras, totals and note of record, a quote or an order. */
export function SalesDocumentContents({ record, totals, linesNote, onChooseAlternative }) {
  const { locale } = useSession().company;
  const productsById = useProductsById();
  const findProduct = (line) => line.product ?? productsById.get(line.productId);
  const loadKg = record.lines.every(findProduct) ? calculateLoadKg(record.lines, findProduct) : null;

  return (
    <>
      <QuoteLineList quote={record} onChooseAlternative={onChooseAlternative} />
      {linesNote && <SecondaryText>{linesNote}</SecondaryText>}
      {loadKg !== null && (
        <Row>
          <Icon name="truck" size={16} color="secondaryText" />
          <SecondaryText fill>The tiles weigh about {formatNumber(loadKg, locale, 0)} kg</SecondaryText>
        </Row>
      )}
      <ExtrasCard extras={record.extras} currency={record.currency} />
      <TotalsCard quote={record} totals={totals} />
      {record.note !== '' && (
        <Card gap="xs">
          <SecondaryText>Note</SecondaryText>
          <Text selectable>{record.note}</Text>
        </Card>
      )}
    </>
  );
}
