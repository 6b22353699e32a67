import { formatCalendarDate } from '../../domain/common/formatting.js';
import { calculateQuoteTotals } from '../../domain/quotes/pricing.js';
import { hasOrderOnOtherVersion, isQuoteOpen } from '../../domain/quotes/quoteChains.js';
import { getQuoteStatus } from '../../domain/quotes/quoteStatus.js';
import { useSession } from '../../hooks/useSession.js';
import {
  ActionBar,
  Button,
  DetailLayout,
  MenuSheet,
  ScrollContent,
  useOpenSheet,
  useRefreshControl,
} from '../../components/ui/index.js';
import { SalesDocumentContents } from '../../components/quotes/detail/SalesDocumentContents.js';
import { QuotePdfButton } from '../../components/quotes/QuotePdfButton.js';
import { RevisionNotice } from '../../components/quotes/RevisionNotice.js';
import { TotalSummary } from '../../components/quotes/TotalSummary.js';
import { NewerVersionNotice } from '../../components/quotes/detail/NewerVersionNotice.js';
import { QuoteStatusCard } from '../../components/quotes/detail/QuoteStatusCard.js';
import { useDetailCommands } from '../../components/quotes/detail/useDetailCommands.js';

const NEXT_ACTIONS = {
  sent: { label: 'Mark approved', commandName: 'markApproved' },
  approved: { label: 'Convert to order', commandName: 'convertToOrder' },
  ordered: { label: 'View order', commandName: 'openOrder' },
  rejected: { label: 'Revise', commandName: 'reviseQuote' },
  expired: { label: 'Revise', commandName: 'reviseQuote' },
};

export function QuoteDetailScreen({ quote, isAccepted, refetch }) {
  const openSheet = useOpenSheet();
  const refreshControl = useRefreshControl(refetch);
  const { user, currentDate } = useSession();
  const { commands, pendingName, errorMessage } = useDetailCommands(quote, { isAccepted });
  const totals = calculateQuoteTotals(quote);
  const status = getQuoteStatus(quote, currentDate);
  const isOwner = quote.ownerId === user.id;
  const nextAction = isOwner && NEXT_ACTIONS[hasOrderOnOtherVersion(quote) ? 'ordered' : status];
  const canChooseAlternative = isOwner && quote.confirmedOrderId === null;
  const canMessageClient = isOwner && status === 'sent' && isQuoteOpen(quote);
  const title = quote.number ?? 'Quote';

  function openMenu() {
    const actions = [
      isOwner && {
        label: 'Edit',
        description: 'Starts a revision at current prices',
        icon: 'edit-2',
        onPress: commands.reviseQuote,
      },
      canMessageClient && {
        label: 'Message on WhatsApp',
        icon: 'message-circle',
        onPress: commands.messageClient,
      },
      { label: 'Duplicate for another client', icon: 'copy', onPress: commands.duplicateQuote },
      { label: 'Save PDF to files', icon: 'download', onPress: commands.savePdf },
    ];
    openSheet(MenuSheet, { title, actions });
  }

  return (
    <DetailLayout
      title={title}
      subtitle={`Valid until ${formatCalendarDate(quote.validUntil)}`}
      action={{ icon: 'more-horizontal', label: 'More actions', onPress: openMenu }}
    >
      <ScrollContent refreshControl={refreshControl}>
        {quote.supersededBy && <NewerVersionNotice supersededBy={quote.supersededBy} />}
        {quote.rootQuoteId && <RevisionNotice quote={quote} />}
        <QuoteStatusCard
          quote={quote}
          status={status}
          isOwner={isOwner}
          isAccepting={pendingName === 'acceptQuote'}
          onAccept={commands.acceptQuote}
          onReject={commands.markRejected}
        />
        <SalesDocumentContents
          record={quote}
          totals={totals}
          onChooseAlternative={canChooseAlternative ? commands.chooseAlternative : undefined}
        />
      </ScrollContent>
      <ActionBar errorMessage={errorMessage} header={<TotalSummary quote={quote} totals={totals} isInline />}>
        <QuotePdfButton pendingName={pendingName} onPress={commands.sharePdf} />
        {nextAction && (
          <Button
            label={nextAction.label}
            fill
            isLoading={pendingName === nextAction.commandName}
            onPress={commands[nextAction.commandName]}
          />
        )}
      </ActionBar>
    </DetailLayout>
  );
}
