import { useState } from 'react';
import { QuoteDetailScreen } from './QuoteDetailScreen.js';
import { QuoteEditorScreen } from './QuoteEditorScreen.js';
import { PendingScreen } from '../../components/ui/index.js';
import { getReadableOwnerId } from '../../domain/company/roles.js';
import { useFreshResult } from '../../hooks/useFreshResult.js';
import { useSession } from '../../hooks/useSession.js';
import { useGetQuoteQuery } from '../../store/quoteApi.js';

/**
 * Opens the user's own draft in the editor, and any other quote read-only.
 * route.params.sentQuote, which the editor passes after a send, shows until the stored quote has loaded.
 * With route.params.isAccepted, that quote is then approved and the Convert sheet opens.
 */
export function QuoteScreen({ route }) {
  const { user } = useSession();
  const quoteKey = { quoteId: route.params.quoteId, ownerId: getReadableOwnerId(user) };
  const quoteQuery = useFreshResult(useGetQuoteQuery(quoteKey, { refetchOnMountOrArgChange: true }));
  const quote = quoteQuery.currentData ?? route.params.sentQuote;

  if (!quote) return <PendingScreen title="Quote" query={quoteQuery} />;
  return (
    <LoadedQuote
      key={quote.id}
      quote={quote}
      isAccepted={route.params.isAccepted}
      refetch={quoteQuery.refetch}
    />
  );
}

function LoadedQuote({ quote, isAccepted, refetch }) {
  const { user } = useSession();
  // Decided once, so a change on another device never replaces an editor that holds input.
  const [initialQuote] = useState(quote);
  const isEditable = initialQuote.status === 'draft' && initialQuote.ownerId === user.id;

  return isEditable ? (
    <QuoteEditorScreen initialDraft={initialQuote} />
  ) : (
    <QuoteDetailScreen quote={quote} isAccepted={isAccepted} refetch={refetch} />
  );
}
