import { useNavigation } from '@react-navigation/native';
import { formatCount } from '../../domain/common/formatting.js';
import { useGetQuoteSummaryQuery } from '../../store/quoteApi.js';
import { Notice } from '../ui/index.js';

/** Links a revision to the version that it supersedes, or will supersede once it is sent. */
export function RevisionNotice({ quote: { rootQuoteId, supersedes, lines } }) {
  const navigation = useNavigation();
  const { data: rootQuote } = useGetQuoteSummaryQuery(rootQuoteId, { skip: Boolean(supersedes) });
  const earlierQuote = supersedes ??
    rootQuote?.supersededBy ?? { id: rootQuoteId, number: rootQuote?.number };
  const changedCount = lines.filter((line) => line.previousUnitPrice !== null).length;
  const changeSummary =
    changedCount > 0 ? ` ${formatCount(changedCount, 'price has', 'prices have')} changed.` : '';

  return (
    <Notice
      tone="info"
      message={`Revision of ${earlierQuote.number ?? 'an earlier quote'}.${changeSummary}`}
      action={{ label: 'View', onPress: () => navigation.push('Quote', { quoteId: earlierQuote.id }) }}
    />
  );
}
