import { Card, SecondaryText, Text } from '../../ui/index.js';
import { ExtrasCard } from '../extras/ExtrasCard.js';
import { QuoteLineList } from '../QuoteLineList.js';
import { TotalsCard } from '../TotalsCard.js';
import { useLoadMessage } from '../useLoadMessage.js';

/** The read-only rooms, extras, totals and note of record, a quote or an order. */
export function SalesDocumentContents({ record, totals, linesNote, onChooseAlternative }) {
  const loadMessage = useLoadMessage(record.lines);

  return (
    <>
      <QuoteLineList quote={record} onChooseAlternative={onChooseAlternative} />
      {linesNote && <SecondaryText align="center">{linesNote}</SecondaryText>}
      {loadMessage && <SecondaryText align="center">{loadMessage}</SecondaryText>}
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
