import { formatCalendarDate, formatCount } from '../../../domain/formatting.js';
import { calculateQuoteTotals } from '../../../domain/pricing.js';
import {
  ActionBar,
  Avatar,
  Button,
  Card,
  DetailLayout,
  ListRow,
  ScrollContent,
  SectionHeader,
  useCommands,
} from '../../ui/index.js';
import { QuoteLineList } from '../QuoteLineList.js';
import { QuoteStatusBadge } from '../QuoteStatusBadge.js';
import { TotalsCard } from '../TotalsCard.js';
import { TotalSummary } from '../TotalSummary.js';
import { useQuotePdf } from '../useQuotePdf.js';

export function QuoteDetail({ quote }) {
  const { commands, pendingName, errorMessage } = useCommands(useQuotePdf());
  const totals = calculateQuoteTotals(quote);

  return (
    <DetailLayout
      title={quote.number ?? 'Quote'}
      subtitle={`Valid until ${formatCalendarDate(quote.validUntil)}`}
      action={{ icon: 'download', label: 'Save PDF to files', onPress: () => commands.savePdf(quote) }}
    >
      <ScrollContent>
        <Card>
          <ListRow
            title={quote.clientName}
            subtitle={quote.siteName}
            leading={<Avatar name={quote.clientName} />}
            trailing={<QuoteStatusBadge quote={quote} />}
            padding="none"
          />
        </Card>
        <SectionHeader title={formatCount(quote.lines.length, 'product')} />
        <QuoteLineList lines={quote.lines} currency={quote.currency} />
        <TotalsCard quote={quote} totals={totals} />
      </ScrollContent>
      <ActionBar errorMessage={errorMessage}>
        <TotalSummary totals={totals} currency={quote.currency} />
        <Button
          label="PDF"
          aria-label="Generate PDF"
          icon="file-text"
          fill
          isLoading={pendingName !== null}
          onPress={() => commands.sharePdf(quote)}
        />
      </ActionBar>
    </DetailLayout>
  );
}
